import {DAY_MS} from '@village/contract/time/days';

import type {Feature} from '../feature';
import {purgeInvitations} from './invitations';
import {requestRoutes} from './requestRoutes';
import {requestsOf} from './requests';
import {teamRoutes} from './teamRoutes';

export const publishers: Feature = {
  routes(api, context) {
    requestRoutes(api, context);
    teamRoutes(api, context);
  },
  queues: {
    async 'publisher-requests'(db, village) {
      return (
        await requestsOf(db, village)
          .select('requests.id')
          .where('requests.status', '=', 'pending')
          .execute()
      ).length;
    },
  },
  jobs: [
    {
      name: 'purge invitations',
      everyMs: DAY_MS,
      run: ({db}) => purgeInvitations(db),
    },
  ],
};
