import type {Localised} from '@village/contract/language';
import type {
  Post,
  PostBase,
  PostInput,
  PostQuery,
  PostType,
} from '@village/contract/posts/post';
import type {Schema} from 'joi';

import type {Caller} from '../accounts/caller';
import type {Trx} from '../db/tables';
import type {VillageRecord} from '../villages/lookup';
import type {PostRow} from './tables';

export type PostChanges = Partial<PostInput & Pick<Post, 'status'>>;

export interface PostFilter extends PostQuery {
  scope?: string;
  kind?: 'lost' | 'found';
  category?: string;
}

/** Who is saving a post, and where. */
export interface Writing {
  trx: Trx;
  caller: Caller;
  village: VillageRecord;
  neighbours: VillageRecord[];
}

/** All that sets lost/found reports and classifieds apart. The rest is in this folder. */
export interface PostKind<Row extends PostRow = PostRow, Input = PostChanges> {
  type: PostType;
  /** For the API's description: "a classified ad". */
  noun: string;
  schemas: {create: Schema; change: Schema; query: Schema};
  quotaReached: Localised;
  /** Checks the input, and gives its own columns and any shared one that it rewrites. */
  columnsOf(
    writing: Writing,
    input: Input,
    before?: Row,
  ): Promise<Partial<Row>>;
  afterSave?(writing: Writing, row: Row, isNew: boolean): Promise<void>;
  toPost(row: Row, base: PostBase, isOwner: boolean): Post;
}
