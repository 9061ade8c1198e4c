import {DAY_MS} from '@village/contract/time/days';

import type {Feature} from '../feature';
import {hiddenRoutes} from './hiddenRoutes';
import {barRoutes, blockRoutes} from './peopleRoutes';
import {forgetDeletedItems} from './purge';
import {reportRoutes} from './reportRoutes';
import {countWaitingItems} from './review';

export const moderation: Feature = {
  routes(api, context) {
    [reportRoutes, hiddenRoutes, blockRoutes, barRoutes].forEach(register =>
      register(api, context),
    );
  },
  queues: {reports: countWaitingItems},
  jobs: [
    {
      name: 'forget reports on deleted items',
      everyMs: DAY_MS,
      run: ({db}) => forgetDeletedItems(db),
    },
  ],
};
