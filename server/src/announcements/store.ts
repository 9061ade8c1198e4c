import type {Announcement} from '@village/contract/announcements/announcement';
import type {Page} from '@village/contract/api';
import type {PublicationQuery} from '@village/contract/publications/publication';

import {mapPage, pageOf} from '../db/paging';
import type {Db} from '../db/tables';
import {
  publicOnes,
  toPublication,
  type StoredPublication,
} from '../publications/store';

export function toAnnouncement(stored: StoredPublication): Announcement {
  return {...toPublication(stored), body: stored.text};
}

export async function latestAnnouncements(
  db: Db,
  village: string,
  {entryId, cursor}: PublicationQuery,
  size?: number,
): Promise<Page<Announcement>> {
  const announcements = publicOnes(db, 'announcement', [village], entryId);
  return mapPage(
    await pageOf(announcements, {
      by: 'publications.createdAt',
      direction: 'desc',
      cursor,
      size,
    }),
    toAnnouncement,
  );
}
