import {HOUR_MS} from '@village/contract/time/days';

import type {Feature} from '../feature';
import {importCommands} from './commands';
import {purgeDrafts} from './drafts';
import {rememberPurged} from './memories';
import {importRoutes} from './routes';

export const imports: Feature = {
  routes: importRoutes,
  commands: importCommands,
  jobs: [
    {
      name: 'purge import drafts',
      everyMs: HOUR_MS,
      run: ({db}) => purgeDrafts(db),
    },
  ],
  forgetEntries: rememberPurged,
};
