import type {ItemKey} from '@village/contract/moderation/report';

import type {Db} from '../db/tables';
import type {Item, ItemKind} from '../items';

/** An item under moderation, with the feature that can hide it. */
export interface Subject {
  key: ItemKey;
  kind: ItemKind;
  item: Item;
}

export function reportsOn(db: Db, key: ItemKey) {
  return db
    .selectFrom('reports')
    .selectAll()
    .where(eb => eb.and(key));
}
