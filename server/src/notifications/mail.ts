import type {Language} from '@village/contract/language';
import type {Notification} from '@village/contract/notifications/notification';
import {pathToOpen, topicsPath} from '@village/contract/notifications/target';
import {MINUTE_MS} from '@village/contract/time/days';

import type {Context} from '../context';
import type {Db} from '../db/tables';
import {now} from '../db/values';
import {logFailure} from '../log';
import {siteUrl} from '../settings';
import {toNotification} from './deliveries';

/** The time that a user has to read a notification in the app. */
const GRACE_MS = 15 * MINUTE_MS;

const TEXTS = {
  fr: {
    several: (count: number) => `${count} notifications vous attendent`,
    optOut: 'Pour ne plus recevoir ces e-mails :',
  },
  en: {
    several: (count: number) => `${count} notifications are waiting for you`,
    optOut: 'To stop these e-mails:',
  },
};

export async function wantsMail(db: Db, userId: string): Promise<boolean> {
  const optOut = await db
    .selectFrom('mailOptOuts')
    .select('userId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return optOut === undefined;
}

export async function setWantsMail(
  db: Db,
  userId: string,
  wants: boolean,
): Promise<void> {
  const change = wants
    ? db.deleteFrom('mailOptOuts').where('userId', '=', userId)
    : db
        .insertInto('mailOptOuts')
        .values({userId})
        .onConflict(clash => clash.doNothing());
  await change.execute();
}

function write(
  unread: [Notification, ...Notification[]],
  language: Language,
  site: string,
) {
  const [first] = unread;
  const {several, optOut} = TEXTS[language];
  const parts = unread.map(
    each =>
      `${each.title[language]}\n${each.body[language]}\n${site}${pathToOpen(each)}`,
  );
  return {
    subject:
      unread.length > 1
        ? several(unread.length)
        : first.title[language].replace(/\s+/g, ' '),
    text: [...parts, `${optOut} ${site}${topicsPath(first.village)}`].join(
      '\n\n',
    ),
  };
}

/** Sends each user one e-mail with the personal notifications that they have left unread. */
export async function mailUnread({
  db,
  mailer,
  settings,
}: Context): Promise<void> {
  if (!mailer) {
    return;
  }
  const users = await db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .select(['users.id', 'users.email', 'users.language'])
    .distinct()
    .where('awaitsMail', '=', 1)
    .where('notifications.createdAt', '<=', now(-GRACE_MS))
    .execute();
  for (const user of users) {
    // Taken before sending, so that a run which overlaps this one cannot send them too.
    const taken = await db
      .updateTable('notifications')
      .set({awaitsMail: 0})
      .where('userId', '=', user.id)
      .where('awaitsMail', '=', 1)
      .returningAll()
      .execute();
    const [first, ...others] = taken
      .filter(row => row.usefulUntil > now())
      .sort((a, b) => a.sequence - b.sequence)
      .map(toNotification);
    if (!first || !(await wantsMail(db, user.id))) {
      continue;
    }
    try {
      const mail = write([first, ...others], user.language, siteUrl(settings));
      await mailer({to: user.email, ...mail});
    } catch (error) {
      logFailure('E-mailing notifications', error);
      const ids = taken.map(row => row.id);
      await db
        .updateTable('notifications')
        .set({awaitsMail: 1})
        .where('id', 'in', ids)
        .where('readAt', 'is', null)
        .execute();
    }
  }
}
