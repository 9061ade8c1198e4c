import type {Day, Instant} from '@village/contract/api';
import type {Subject} from '@village/contract/lostfound/details';
import type {
  ReportCategory,
  ReportKind,
} from '@village/contract/lostfound/report';
import type {PostBase, PostType} from '@village/contract/posts/post';

import type {Flag} from '../db/tables';

export interface PostRow extends Omit<PostBase, 'photos'> {
  type: PostType;
  requestId: string | null;
  category: string;
  /** JSON. */
  photos: string;
  hidden: Flag;
  resolvedAt: Instant | null;
  /** Its owner has been told of this `expiresAt`. */
  reminded: Flag;
}

export interface AdRow extends PostRow {
  priceCents: number | null;
}

export interface ReportRow extends PostRow {
  kind: ReportKind;
  category: ReportCategory;
  occurredOn: Day;
  place: string;
  /** As its owner chose, like `colours` (JSON). */
  subject: Subject | null;
  colours: string;
  dropOff: string | null;
  /** A `MatchProfile` as JSON, and the one place that holds the chip. */
  profile: string;
  sightingCount: number;
}

/** The columns that the other type of post leaves null. */
type OwnColumns<Row> = {
  [Column in Exclude<keyof Row, keyof PostRow>]: Row[Column] | null;
};

declare module '../db/tables' {
  interface Tables {
    posts: PostRow & OwnColumns<AdRow> & OwnColumns<ReportRow>;
  }
}
