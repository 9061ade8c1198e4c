import type {Day, Instant, Page, ScopeQuery} from '../api';
import type {PostBase, PostInput, PostQuery, PostRoutes} from '../posts/post';
import {
  COLOURS,
  SUBJECTS,
  type Colour,
  type MatchReason,
  type MatchStrength,
  type Subject,
} from './details';

export type ReportKind = 'lost' | 'found';
export type ReportCategory = 'animal' | 'object';

export const TOWN_HALL = 'town-hall';

export interface ReportFields {
  kind: ReportKind;
  category: ReportCategory;
  occurredOn: Day;
  place: string;
  /** As chosen, or else as read from the text; so are the colours. */
  subject: Subject | null;
  colours: Colour[];
  /** Where a found object waits: `TOWN_HALL`, or the id of an entry. */
  dropOff: string | null;
  /** A chip or tattoo number. It is sent to the report's owner alone. */
  chip?: string | null;
}

export interface LostFound extends PostBase, ReportFields {
  type: 'lostfound';
  /** An expired report stays `open`: see `stateOf`. */
  status: 'open' | 'resolved' | 'hidden';
  resolvedAt: Instant | null;
  /** A chip or tattoo number is on file. */
  identified: boolean;
  sightingCount: number;
}

export type LostFoundInput = PostInput &
  Partial<ReportFields> &
  Pick<ReportFields, 'kind' | 'category'>;

export interface LostFoundQuery extends PostQuery, ScopeQuery {
  kind?: ReportKind;
  category?: ReportCategory;
}

export interface MatchedReport extends LostFound {
  strength: MatchStrength;
  reasons: MatchReason[];
}

/** The label and icon of a report's subject, then of each colour. */
export function detailsOf({subject, colours}: LostFound) {
  return [
    ...(subject ? [SUBJECTS[subject]] : []),
    ...colours.map(colour => COLOURS[colour]),
  ];
}

export function canBeDroppedOff({
  kind,
  category,
}: Partial<ReportFields>): boolean {
  return kind === 'found' && category === 'object';
}

type LostFoundRoutes = PostRoutes<LostFound, LostFoundInput, LostFoundQuery>;

declare module '../api' {
  interface Routes extends LostFoundRoutes {
    'GET /villages/:slug/lostfound/:id/matches': {reply: Page<MatchedReport>};
    'DELETE /villages/:slug/lostfound/:id/matches/:otherId': {reply: void};
    'GET /villages/:slug/lostfound/:id/poster': {reply: Uint8Array};
  }
}
