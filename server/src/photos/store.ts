import {DAY_MS} from '@village/contract/time/days';

import {flag, type Db, type Trx} from '../db/tables';
import {newId, now} from '../db/values';
import {invalid} from '../http/refusals';
import {photoIdOf, photoUrl} from './links';

const ABANDONED_AFTER_DAYS = 7;

export interface Holding {
  village: string;
  /** The record that shows the photos, such as `entry:<id>`. */
  holder: string;
  /** The user who is saving it, and who must have uploaded any new photo. */
  by: string;
  /** The form's field, for a refusal. */
  field: string;
  concealed?: boolean;
}

/** Makes these the holder's photos, deletes those it no longer lists, and gives the URLs to store. */
export async function attachPhotos(
  trx: Trx,
  holding: Holding,
  urls: string[],
): Promise<string[]> {
  const {village, holder, by, field, concealed = false} = holding;
  const ids = [...new Set(urls.map(photoIdOf))];
  for (const id of ids) {
    const {numUpdatedRows} = await trx
      .updateTable('photos')
      .set({holder, village, concealed: flag(concealed)})
      .where('id', '=', id)
      .where(eb =>
        eb.or([
          eb('holder', '=', holder),
          eb('holder', 'is', null).and('uploaderId', '=', by),
        ]),
      )
      .executeTakeFirst();
    if (numUpdatedRows === 0n) {
      throw invalid(field, {
        fr: 'Une photo n’est plus disponible. Retirez-la, puis ajoutez-la de nouveau.',
        en: 'A photo is no longer available. Remove it, then add it again.',
      });
    }
  }
  await trx
    .deleteFrom('photos')
    .where('holder', '=', holder)
    .$if(ids.length > 0, query => query.where('id', 'not in', ids))
    .execute();
  return ids.map(photoUrl);
}

/** For a record with one picture. Null removes it, and undefined leaves it alone. */
export async function attachPhoto(
  trx: Trx,
  holding: Holding,
  url: string | null | undefined,
): Promise<string | null | undefined> {
  if (url === undefined) {
    return undefined;
  }
  const [attached = null] = await attachPhotos(trx, holding, url ? [url] : []);
  return attached;
}

/**
 * For a duplicated record: when the URL is the public photo of another record
 * of that type, gives a copy as if the user had uploaded it.
 */
export async function borrowPhoto(
  trx: Trx,
  url: string,
  {type, village, by}: Pick<Holding, 'village' | 'by'> & {type: string},
): Promise<string> {
  const photo = await trx
    .selectFrom('photos')
    .selectAll()
    .where(eb => eb.and({id: photoIdOf(url), village, concealed: 0}))
    .where('holder', 'like', `${type}:%`)
    .executeTakeFirst();
  if (!photo) {
    return url;
  }
  const id = newId();
  await trx
    .insertInto('photos')
    .values({...photo, id, holder: null, uploaderId: by, createdAt: now()})
    .execute();
  return photoUrl(id);
}

export async function deletePhotos(trx: Trx, holders: string[]): Promise<void> {
  if (holders.length > 0) {
    await trx.deleteFrom('photos').where('holder', 'in', holders).execute();
  }
}

export async function concealPhotos(
  trx: Trx,
  holder: string,
  concealed: boolean,
): Promise<void> {
  await trx
    .updateTable('photos')
    .set({concealed: flag(concealed)})
    .where('holder', '=', holder)
    .execute();
}

export async function purgeAbandonedPhotos(db: Db): Promise<void> {
  await db
    .deleteFrom('photos')
    .where('holder', 'is', null)
    .where('createdAt', '<', now(-ABANDONED_AFTER_DAYS * DAY_MS))
    .execute();
}
