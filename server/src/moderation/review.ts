import type {ItemKey, ReviewedItem} from '@village/contract/moderation/report';

import type {Context} from '../context';
import type {Db} from '../db/tables';
import type {Item} from '../items';
import {signPhotoUrl} from '../photos/links';
import {isBarred} from './bars';
import {findSubject} from './findSubject';

async function authorOf(
  db: Db,
  {ownerId, village}: Item,
): Promise<ReviewedItem['author']> {
  const user =
    ownerId &&
    (await db
      .selectFrom('users')
      .select(['id', 'displayName'])
      .where('id', '=', ownerId)
      .executeTakeFirst());
  return user ? {...user, barred: await isBarred(db, village, user.id)} : null;
}

/** Joins each row to its item, and leaves out the rows whose item has been deleted. */
export async function withItems<Row extends ItemKey & {village: string}>(
  {db, secret}: Context,
  rows: Row[],
): Promise<(Row & {item: ReviewedItem})[]> {
  const joined = rows.map(async row => {
    const subject = await findSubject(db, row.village, row);
    if (!subject) {
      return [];
    }
    const {title, text, hidden} = subject.item;
    const photos = subject.item.photos.map(url =>
      hidden ? signPhotoUrl(secret, url) : url,
    );
    const author = await authorOf(db, subject.item);
    return [{...row, item: {title, text, photos, hidden, author}}];
  });
  return (await Promise.all(joined)).flat();
}

export function waitingReports(db: Db, village: string) {
  return db
    .selectFrom('reports')
    .where('village', '=', village)
    .where('resolved', '=', 0);
}

export async function countWaitingItems(
  db: Db,
  village: string,
): Promise<number> {
  const keys = await waitingReports(db, village)
    .select(['itemType', 'itemId'])
    .distinct()
    .execute();
  const subjects = await Promise.all(
    keys.map(key => findSubject(db, village, key)),
  );
  return subjects.filter(Boolean).length;
}
