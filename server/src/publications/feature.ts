import type {PublicationType} from '@village/contract/publications/publication';

import {flag} from '../db/tables';
import {now} from '../db/values';
import type {Feature} from '../feature';
import {withdrawNotifications} from '../notifications/withdraw';
import {concealPhotos} from '../photos/store';
import {findPublication, findVisible, targetOf} from './store';
import {erase} from './writing';

/** How events and announcements alike are moderated, previewed and purged. */
export function publicationFeature(type: PublicationType): Feature {
  return {
    items: {
      [type]: {
        async find(db, village, id) {
          const stored = await findPublication(db, {type, village, id});
          return (
            stored && {
              id,
              village,
              title: stored.title,
              text: stored.text,
              photos: stored.imageUrl ? [stored.imageUrl] : [],
              ownerId: stored.authorId,
              official: stored.entryId === null,
              hidden: stored.hidden === 1,
              current: stored.overAt === null || stored.overAt > now(),
            }
          );
        },
        async setHidden(trx, {id}, hidden) {
          await trx
            .updateTable('publications')
            .set({hidden: flag(hidden)})
            .where('id', '=', id)
            .execute();
          await concealPhotos(trx, targetOf({type, id}), hidden);
          if (hidden) {
            await withdrawNotifications(trx, targetOf({type, id}));
          }
        },
      },
    },
    previews: {
      async [`${type}s`]({db}, village, id) {
        const stored = await findVisible(db, {type, village: village.slug, id});
        return (
          stored && {
            title: stored.title,
            description: stored.text,
            imageUrl: stored.imageUrl,
          }
        );
      },
    },
    async forgetEntries(trx, entryIds) {
      const theirs = trx
        .selectFrom('publications')
        .select(['type', 'id'])
        .where('type', '=', type)
        .where('entryId', 'in', entryIds);
      for (const publication of await theirs.execute()) {
        await erase(trx, publication);
      }
    },
  };
}
