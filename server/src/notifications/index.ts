import {DAY_MS, MINUTE_MS} from '@village/contract/time/days';

import type {Feature} from '../feature';
import {accountRoutes} from './accountRoutes';
import {deviceRoutes} from './deviceRoutes';
import {mailUnread} from './mail';
import {forgetDevicesOf, purgeNotifications} from './purge';
import {pushRoutes} from './pushRoutes';

export const notifications: Feature = {
  routes(api, context) {
    deviceRoutes(api, context);
    accountRoutes(api, context);
    pushRoutes(api, context);
  },
  jobs: [
    {
      name: 'mail unread notifications',
      everyMs: 5 * MINUTE_MS,
      run: mailUnread,
    },
    {
      name: 'purge notifications',
      everyMs: DAY_MS,
      run: ({db}) => purgeNotifications(db),
    },
  ],
  async forgetUser(trx, userId) {
    await forgetDevicesOf(trx, userId);
    return [];
  },
};
