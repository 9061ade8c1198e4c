import {ITEM_TYPES} from '@village/contract/moderation/report';

import type {Db} from '../db/tables';
import {features} from '../features';
import type {Subject} from './subject';

export async function findSubject(
  db: Db,
  village: string,
  {itemType: asked, itemId}: {itemType: string; itemId: string},
): Promise<Subject | undefined> {
  const itemType = ITEM_TYPES.find(type => type === asked);
  const kind =
    itemType &&
    features.map(feature => feature.items?.[itemType]).find(Boolean);
  const item = await kind?.find(db, village, itemId);
  return itemType && kind && item && {key: {itemType, itemId}, kind, item};
}
