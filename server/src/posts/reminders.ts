import {REMINDER_DAYS} from '@village/contract/posts/lifecycle';
import {DAY_MS} from '@village/contract/time/days';

import type {Db} from '../db/tables';
import {now} from '../db/values';
import {transact} from '../db/write';
import {notifyUsers} from '../notifications/notify';
import {runningPosts, targetOf} from './store';

export async function remindOfExpiry(db: Db): Promise<void> {
  const due = await runningPosts(db)
    .select(['id', 'expiresAt'])
    .where('expiresAt', '<=', now(REMINDER_DAYS * DAY_MS))
    .where('hidden', '=', 0)
    .where('reminded', '=', 0)
    .execute();
  for (const {id, expiresAt} of due) {
    await transact(db, async trx => {
      const post = await trx
        .updateTable('posts')
        .set({reminded: 1})
        .where('id', '=', id)
        .where('expiresAt', '=', expiresAt)
        .returning(['type', 'id', 'village', 'ownerId', 'title'])
        .executeTakeFirst();
      if (post) {
        await notifyUsers(trx, [post.ownerId], {
          village: post.village,
          target: targetOf(post),
          usefulUntil: expiresAt,
          title: {
            fr: 'Votre annonce expire bientôt',
            en: 'Your post expires soon',
          },
          body: {
            fr: `« ${post.title} » est toujours d’actualité ? Prolongez-la.`,
            en: `Is “${post.title}” still needed? Renew it.`,
          },
        });
      }
    });
  }
}
