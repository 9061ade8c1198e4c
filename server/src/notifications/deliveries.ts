import {
  LIST_LIMIT,
  type Notification,
} from '@village/contract/notifications/notification';
import {sql} from 'kysely';

import type {Db} from '../db/tables';
import {now} from '../db/values';
import {subscribers} from './followers';
import type {NotificationRow} from './tables';

export function toNotification(row: NotificationRow): Notification {
  return {
    id: row.id,
    sequence: row.sequence,
    village: row.village,
    topics: JSON.parse(row.topics),
    userId: row.userId,
    title: JSON.parse(row.title),
    body: JSON.parse(row.body),
    target: row.target,
    createdAt: row.createdAt,
    readAt: row.readAt,
  };
}

/** Which device may have which notification: the one rule behind the stream, the catch-up and the list. */
function deliveries(db: Db) {
  return subscribers(db)
    .innerJoin('audiences', join =>
      join
        .onRef('audiences.audience', '=', 'subscriptions.audience')
        .onRef('audiences.sequence', '>', 'subscriptions.since'),
    )
    .innerJoin('notifications', 'notifications.id', 'audiences.notificationId')
    .where(eb =>
      eb('notifications.userId', 'is', null).or(
        'notifications.userId',
        '=',
        eb.ref('sessions.userId'),
      ),
    )
    .where(
      sql<boolean>`coalesce(${sql.ref('notifications.authorId')} <> ${sql.ref('sessions.userId')}, true)`,
    );
}

/** The deliveries that are still worth an alert. */
function alerts(db: Db) {
  return deliveries(db)
    .where('notifications.usefulUntil', '>', now())
    .where('notifications.readAt', 'is', null);
}

function latestFor(query: ReturnType<typeof deliveries>, deviceId: string) {
  return query
    .selectAll('notifications')
    .distinct()
    .where('devices.id', '=', deviceId)
    .orderBy('notifications.sequence', 'desc')
    .limit(LIST_LIMIT)
    .execute();
}

export async function devicesToAlert(
  db: Db,
  notificationId: string,
): Promise<string[]> {
  const rows = await alerts(db)
    .select('devices.id')
    .distinct()
    .where('notifications.id', '=', notificationId)
    .execute();
  return rows.map(row => row.id);
}

/** Oldest first. */
export async function missedBy(
  db: Db,
  deviceId: string,
  after: number,
): Promise<Notification[]> {
  const missed = alerts(db).where('audiences.sequence', '>', after);
  return (await latestFor(missed, deviceId)).reverse().map(toNotification);
}

/** What came on the device's topics, with all that the account was told on any device. Newest first. */
export async function listedFor(
  db: Db,
  deviceId: string,
  userId: string | undefined,
): Promise<Notification[]> {
  const onTopics = await latestFor(
    deliveries(db).where('notifications.userId', 'is', null),
    deviceId,
  );
  const personal = userId
    ? await db
        .selectFrom('notifications')
        .selectAll()
        .where('userId', '=', userId)
        .orderBy('sequence', 'desc')
        .limit(LIST_LIMIT)
        .execute()
    : [];
  return [...onTopics, ...personal]
    .sort((a, b) => b.sequence - a.sequence)
    .slice(0, LIST_LIMIT)
    .map(toNotification);
}
