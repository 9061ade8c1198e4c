import {isTopic, MAX_TOPICS} from '@village/contract/notifications/topics';

import {userById} from '../accounts/store';
import type {Trx} from '../db/tables';
import {lockUser} from '../db/write';
import {found} from '../http/refusals';

/** Applies one device's changes, and leaves alone what the account's other devices chose. */
export async function updateAccountTopics(
  trx: Trx,
  userId: string,
  {added, removed}: Record<'added' | 'removed', string[]>,
): Promise<void> {
  await lockUser(trx, userId);
  const user = found(await userById(trx, userId));
  const topics = new Set<string>([
    ...JSON.parse(user.topics),
    ...added.filter(isTopic),
  ]);
  removed.forEach(topic => topics.delete(topic));
  await trx
    .updateTable('users')
    .set({topics: JSON.stringify([...topics].slice(-MAX_TOPICS))})
    .where('id', '=', userId)
    .execute();
}
