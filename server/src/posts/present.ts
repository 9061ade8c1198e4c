import type {Post} from '@village/contract/posts/post';

import type {Secret} from '../db/secret';
import {signPhotoUrl} from '../photos/links';
import type {PostKind} from './kind';
import {isCurrent} from './store';
import type {PostRow} from './tables';

export const photosOf = (row: PostRow): string[] => JSON.parse(row.photos);

/** A post as that viewer may see it. Only those entitled to a hidden one may be given it. */
export function presentPost(
  secret: Secret,
  kind: PostKind,
  row: PostRow,
  viewerId?: string,
): Post {
  const isOwner = row.ownerId === viewerId;
  const base = {
    id: row.id,
    village: row.village,
    ownerId: row.ownerId,
    title: row.title,
    description: row.description,
    photos: photosOf(row).map(url =>
      row.hidden ? signPhotoUrl(secret, url) : url,
    ),
    contactMode: row.contactMode,
    phone: isOwner || isCurrent(row) ? row.phone : null,
    createdAt: row.createdAt,
    expiresAt: row.expiresAt,
  };
  return kind.toPost(row, base, isOwner);
}
