import {entryTopic, type Topic} from '@village/contract/notifications/topics';

import type {Db} from '../db/tables';

/** Subscriptions, each with the account that is signed in on its device, if any. */
export function subscribers(db: Db) {
  return db
    .selectFrom('subscriptions')
    .innerJoin('devices', 'devices.id', 'subscriptions.deviceId')
    .leftJoin('sessions', 'sessions.id', 'devices.sessionId');
}

/** An account counts once, however many devices it has; a guest's device counts as one. */
export async function followerCount(
  db: Db,
  entry: {village: string; id: string},
): Promise<number> {
  const {count} = await subscribers(db)
    .select(({fn}) =>
      fn
        .count<number>(fn.coalesce('sessions.userId', 'devices.id'))
        .distinct()
        .as('count'),
    )
    .where('subscriptions.audience', '=', entryTopic(entry))
    .executeTakeFirstOrThrow();
  return count;
}

export async function deviceCount(db: Db, topic: Topic): Promise<number> {
  const {count} = await db
    .selectFrom('subscriptions')
    .select(({fn}) => fn.countAll<number>().as('count'))
    .where('audience', '=', topic)
    .executeTakeFirstOrThrow();
  return count;
}
