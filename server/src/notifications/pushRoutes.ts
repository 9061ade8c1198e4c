import type {
  NewPush,
  SentPush,
} from '@village/contract/notifications/notification';
import {pushSchema} from '@village/contract/notifications/schemas';
import {
  readTarget,
  SECTIONS,
  type PushTargetType,
  type Target,
} from '@village/contract/notifications/target';
import {readTopic, type Topic} from '@village/contract/notifications/topics';

import type {Context} from '../context';
import {wholePage} from '../db/paging';
import type {Db, Trx} from '../db/tables';
import {now} from '../db/values';
import {transact} from '../db/write';
import {findEntry} from '../entries/store';
import {features} from '../features';
import type {Api} from '../http/api';
import {found, invalid} from '../http/refusals';
import {findPublication} from '../publications/store';
import type {VillageRecord} from '../villages/lookup';
import {toNotification} from './deliveries';
import {deviceCount} from './followers';
import {notifyTopics} from './notify';
import {pushQuotaOf} from './quota';

const HISTORY_LENGTH = 20;

async function checkTopic(db: Db, village: string, topic: Topic) {
  const {village: owner, entryId} = readTopic(topic);
  if (
    owner !== village ||
    (entryId && !(await findEntry(db, village, entryId)))
  ) {
    throw invalid('topic', {
      fr: 'Choisissez un thème de votre village.',
      en: 'Choose one of your village’s topics.',
    });
  }
}

/** Whatever has a link preview is open to the public. */
async function checkTarget(
  context: Context,
  village: VillageRecord,
  target: Target,
) {
  const {type, id} = readTarget(target);
  const section = SECTIONS[type as PushTargetType];
  const preview = features.find(each => each.previews?.[section])?.previews?.[
    section
  ];
  if (!(await preview?.(context, village, id))) {
    throw invalid('target', {
      fr: 'Ce contenu n’est pas, ou plus, visible dans votre village.',
      en: 'This item is not, or no longer, shown in your village.',
    });
  }
}

/** A push about an event is of use until the event is over. */
async function endOf(db: Db, village: string, target: Target | null) {
  const {type, id} = readTarget(target ?? `village:${village}`);
  return type === 'event'
    ? (await findPublication(db, {type, village, id}))?.overAt
    : undefined;
}

async function sendPush(
  trx: Trx,
  village: string,
  {topic, title, body, target = null, requestId}: NewPush,
): Promise<SentPush> {
  const end = await endOf(trx, village, target);
  // With no author: the push is the village's, and its sender's phone shows that it left.
  await notifyTopics(trx, [topic], {
    village,
    title,
    body,
    target,
    usefulUntil: end && end > now() ? end : undefined,
    once: requestId && `push ${village} ${requestId}`,
    composed: true,
  });
  return {devices: await deviceCount(trx, topic)};
}

export function pushRoutes(api: Api, context: Context): void {
  const {db} = context;

  api.route(
    'POST /villages/:slug/pushes',
    {
      summary: 'Sends a push to one of the village’s topics',
      access: 'operator',
      body: pushSchema,
    },
    async ({village, body}) => {
      await checkTopic(db, village.slug, body.topic);
      if (body.target) {
        await checkTarget(context, village, body.target);
      }
      return transact(db, trx => sendPush(trx, village.slug, body));
    },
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
