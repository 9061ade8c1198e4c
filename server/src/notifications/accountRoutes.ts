import {
  notificationSettingsSchema,
  readSchema,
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
      summary: 'Marks some of one’s notifications as read',
      access: 'user',
      body: readSchema,
    },
    async ({caller, body}) => {
      await markUnreadOf(db, caller.id).where('id', 'in', body.ids).execute();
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
