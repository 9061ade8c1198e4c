import type {Page} from '@village/contract/api';
import type {Target} from '@village/contract/notifications/target';
import type {
  Publication,
  PublicationQuery,
  PublicationType,
} from '@village/contract/publications/publication';

import {publishesFor, type Caller} from '../accounts/caller';
import {pageOf} from '../db/paging';
import type {Db, Flag} from '../db/tables';
import {found} from '../http/refusals';
import type {PublicationRow} from './tables';

export interface StoredPublication extends PublicationRow {
  entryName: string | null;
  entryActive: Flag | null;
}

/** Names one event or announcement. */
export interface PublicationKey {
  type: PublicationType;
  village: string;
  id: string;
}

export const targetOf = ({
  type,
  id,
}: Pick<PublicationKey, 'type' | 'id'>): Target => `${type}:${id}`;

/** Those of a deleted entry are left out, until it is restored. */
export function publicationsOf(
  db: Db,
  type: PublicationType,
  villages: string[],
  entryId?: string,
) {
  const all = db
    .selectFrom('publications')
    .leftJoin('entries', 'entries.id', 'publications.entryId')
    .selectAll('publications')
    .select(['entries.name as entryName', 'entries.active as entryActive'])
    .where('publications.village', 'in', villages)
    .where('publications.type', '=', type)
    .where('entries.deletedAt', 'is', null);
  return entryId ? all.where('publications.entryId', '=', entryId) : all;
}

export function publicOnes(...selection: Parameters<typeof publicationsOf>) {
  return publicationsOf(...selection)
    .where('publications.hidden', '=', 0)
    .where(eb => eb('entries.active', 'is', null).or('entries.active', '=', 1));
}

export function findPublication(
  db: Db,
  {type, village, id}: PublicationKey,
): Promise<StoredPublication | undefined> {
  return publicationsOf(db, type, [village])
    .where('publications.id', '=', id)
    .executeTakeFirst();
}

/** One that is hidden shows to its publishers and the operator only. */
export async function findVisible(
  db: Db,
  key: PublicationKey,
  caller?: Caller,
): Promise<StoredPublication | undefined> {
  const stored = await findPublication(db, key);
  const isPublic = stored?.hidden === 0 && stored.entryActive !== 0;
  return stored && (isPublic || publishesFor(caller, stored.entryId))
    ? stored
    : undefined;
}

export async function requireVisible(
  db: Db,
  key: PublicationKey,
  caller?: Caller,
): Promise<StoredPublication> {
  return found(await findVisible(db, key, caller));
}

/** What the caller may edit, latest first. */
export function managedPage(
  db: Db,
  {type, village}: Omit<PublicationKey, 'id'>,
  caller: Caller,
  {entryId, cursor}: PublicationQuery,
): Promise<Page<StoredPublication>> {
  const all = publicationsOf(db, type, [village], entryId);
  const managed = caller.isOperator
    ? all
    : all.where('publications.entryId', 'in', caller.entryIds);
  const by =
    type === 'event' ? 'publications.startAt' : 'publications.createdAt';
  return pageOf(managed, {by, direction: 'desc', cursor});
}

export function toPublication(stored: StoredPublication): Publication {
  const {id, village, entryId, entryName, authorId, title, createdAt} = stored;
  const status = stored.hidden ? 'hidden' : 'published';
  return {
    id,
    village,
    entryId,
    entryName,
    authorId,
    title,
    createdAt,
    status,
    pushSent: stored.pushSent === 1,
  };
}
