import type {HostingStatus} from '@village/contract/hosting/status';
import {DAY_MS, HOUR_MS} from '@village/contract/time/days';

import {now} from '../db/values';
import type {Feature} from '../feature';
import {backupCommands} from './commands';
import {backUpIfDue, lastBackupAt} from './daily';

const STALE_AFTER_MS = 2 * DAY_MS;

export const backups: Feature = {
  routes(api, context) {
    api.route(
      'GET /villages/:slug/hosting',
      {
        summary: 'Tells whether backups are up to date and mail is set up',
        access: 'operator',
      },
      async ({village}): Promise<HostingStatus> => {
        const last = await lastBackupAt(context.db);
        return {
          lastBackupAt: last,
          isBackupStale: (last ?? village.createdAt) < now(-STALE_AFTER_MS),
          sendsMail: context.mailer !== undefined,
        };
      },
    );
  },
  commands: backupCommands,
  // Hourly, so that a backup that failed or was killed is soon tried again.
  jobs: [{name: 'daily backup', everyMs: HOUR_MS, run: backUpIfDue}],
};
