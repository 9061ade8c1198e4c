import {DAY_MS} from '@village/contract/time/days';

import type {Feature} from '../feature';
import {authRoutes} from './authRoutes';
import {accountCommands} from './commands';
import {favouriteRoutes} from './favourites';
import {meRoutes} from './meRoutes';
import {passwordResetRoutes} from './passwordReset';
import {purgeSessions} from './sessions';

export const accounts: Feature = {
  routes(api, context) {
    authRoutes(api, context);
    passwordResetRoutes(api, context);
    meRoutes(api, context);
    favouriteRoutes(api, context);
  },
  commands: accountCommands,
  jobs: [
    {name: 'purge sessions', everyMs: DAY_MS, run: ({db}) => purgeSessions(db)},
  ],
};
