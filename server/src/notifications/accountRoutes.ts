import {
  notificationSettingsSchema,
  readUpToSchema,
} from '@village/contract/notifications/schemas';

import type {Context} from '../context';
import type {Api} from '../http/api';
import {setWantsMail, wantsMail} from './mail';
import {markUnreadOf} from './withdraw';

export function accountRoutes(api: Api, context: Context): void {
  const {db} = context;
  const settingsOf = async (userId: string) => ({
    byEmail: await wantsMail(db, userId),
    canEmail: context.mailer !== undefined,
  });

  api.route(
    'POST /me/notifications/read',
    {
      summary: 'Marks one’s notifications as read, up to a sequence number',
      access: 'user',
      body: readUpToSchema,
    },
    async ({caller, body}) => {
      await markUnreadOf(db, caller.id)
        .where('sequence', '<=', body.upTo)
        .execute();
    },
  );

  api.route(
    'GET /me/notification-settings',
    {summary: 'Says whether unread notifications are e-mailed', access: 'user'},
    ({caller}) => settingsOf(caller.id),
  );

  api.route(
    'PUT /me/notification-settings',
    {
      summary: 'Turns the e-mailing of unread notifications on or off',
      access: 'user',
      body: notificationSettingsSchema,
    },
    async ({caller, body}) => {
      await setWantsMail(db, caller.id, body.byEmail);
      return settingsOf(caller.id);
    },
  );
}
