import {onTestFinished} from 'vitest';

import {TestApi} from '../../e2e/support/api';
import {startServer} from '../../e2e/support/server';
import {startPostgres} from '../../server/test/postgres';

/** The built server and a client of it, until the test ends. */
export async function serving(settings = {}, program = undefined) {
  const server = await startServer({settings, program, quiet: true});
  onTestFinished(() => server.stop());
  return {server, api: new TestApi(server)};
}

export async function ownPostgres() {
  const postgres = await startPostgres();
  onTestFinished(() => postgres.remove());
  return postgres;
}

/** `ok`, or a refused call's status and code, as in `409 conflict`. */
export function outcomeOf(call) {
  return call.then(
    () => 'ok',
    error => {
      const [, status, code] =
        /answered (\d+): \{"code":"(\w+)"/.exec(error.message) ?? [];
      return status ? `${status} ${code}` : error.message;
    },
  );
}

export async function entryNames(api, {slug}) {
  const {items} = await api.call('GET /villages/:slug/entries', {
    params: {slug},
  });
  return items.map(entry => entry.name);
}
