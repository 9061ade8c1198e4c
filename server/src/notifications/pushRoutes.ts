import type {
  NewPush,
  SentPush,
} from '@village/contract/notifications/notification';
import {pushSchema} from '@village/contract/notifications/schemas';
import {readTopic} from '@village/contract/notifications/topics';

import type {Context} from '../context';
import {wholePage} from '../db/paging';
import type {Trx} from '../db/tables';
import {transact} from '../db/write';
import {findEntry} from '../entries/store';
import type {Api} from '../http/api';
import {found, invalid} from '../http/refusals';
import {toNotification} from './deliveries';
import {deviceCount} from './followers';
import {notifyTopics} from './notify';
import {pushQuotaOf} from './quota';

const HISTORY_LENGTH = 20;

async function sendPush(
  trx: Trx,
  village: string,
  {topic, title, body, target = null, requestId}: NewPush,
): Promise<SentPush> {
  const {village: owner, entryId} = readTopic(topic);
  if (
    owner !== village ||
    (entryId && !(await findEntry(trx, village, entryId)))
  ) {
    throw invalid('topic', {
      fr: 'Choisissez un thème de votre village.',
      en: 'Choose one of your village’s topics.',
    });
  }
  // With no author: the push is the village's, and its sender's phone shows that it left.
  await notifyTopics(trx, [topic], {
    village,
    title,
    body,
    target,
    once: requestId && `push ${village} ${requestId}`,
    composed: true,
  });
  return {devices: await deviceCount(trx, topic)};
}

export function pushRoutes(api: Api, {db}: Context): void {
  api.route(
    'POST /villages/:slug/pushes',
    {
      summary: 'Sends a push to one of the village’s topics',
      access: 'operator',
      body: pushSchema,
    },
    ({village, body}) => transact(db, trx => sendPush(trx, village.slug, body)),
  );

  api.route(
    'GET /villages/:slug/pushes',
    {summary: 'Lists the operators’ latest pushes', access: 'operator'},
    async ({village}) => {
      const rows = await db
        .selectFrom('notifications')
        .selectAll()
        .where('village', '=', village.slug)
        .where('composed', '=', 1)
        .orderBy('sequence', 'desc')
        .limit(HISTORY_LENGTH)
        .execute();
      return wholePage(rows.map(toNotification));
    },
  );

  api.route(
    'DELETE /villages/:slug/pushes/:id',
    {summary: 'Withdraws a push', access: 'operator'},
    async ({village, params}) => {
      found(
        await db
          .deleteFrom('notifications')
          .where('id', '=', params.id)
          .where('village', '=', village.slug)
          .where('composed', '=', 1)
          .returning('id')
          .executeTakeFirst(),
      );
    },
  );

  api.route(
    'GET /villages/:slug/push-quota',
    {summary: 'Says how many pushes the caller has left', access: 'publisher'},
    ({caller}) => pushQuotaOf(db, caller),
  );
}
