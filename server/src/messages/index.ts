import {DAY_MS} from '@village/contract/time/days';

import type {Feature} from '../feature';
import {messageItem} from './messageItem';
import {purgeConversations} from './purge';
import {messageRoutes} from './routes';

export const messages: Feature = {
  routes: messageRoutes,
  items: {message: messageItem},
  jobs: [
    {
      name: 'purge silent conversations',
      everyMs: DAY_MS,
      run: ({db}) => purgeConversations(db),
    },
  ],
};
