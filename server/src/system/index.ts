import {HOUR_MS} from '@village/contract/time/days';
import {sql} from 'kysely';

import {purgeThrottles} from '../db/throttle';
import type {Feature} from '../feature';
import {toFile, type FileReply} from '../http/replies';
import {describeApi} from './openapi';

export const system: Feature = {
  routes(api, {db}) {
    api.route(
      'GET /health',
      {
        summary: 'Tells whether the server and its database answer',
        access: 'anyone',
      },
      async () => {
        await sql`select 1`.execute(db);
        return {status: 'ok'};
      },
    );

    let description: FileReply | undefined;
    api.route(
      'GET /openapi.json',
      {summary: 'Describes this API', access: 'anyone'},
      async () => (description ??= toFile(describeApi(api.declared))),
    );
  },
  jobs: [
    {
      name: 'purge throttles',
      everyMs: HOUR_MS,
      run: ({db}) => purgeThrottles(db),
    },
  ],
};
