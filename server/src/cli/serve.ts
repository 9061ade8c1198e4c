import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

import type {Context} from '../context';
import {buildServer} from '../http/server';
import {startScheduler} from '../jobs/scheduler';
import {siteUrl} from '../settings';
import {setupLink} from '../villages/setup';
import {hasVillages} from '../villages/store';

/** Serves until the process is asked to end, then finishes the requests under way. */
export async function serve(context: Context): Promise<void> {
  const {settings} = context;
  const {app} = await buildServer(context);
  await app.listen({port: settings.port, host: settings.host});
  // With PORT=0 the system chooses.
  settings.port = (app.server.address() as AddressInfo).port;
  const setup = (await hasVillages(context.db))
    ? ''
    : `\nNo village yet. Open this one-time link to set up the first:\n${setupLink(context)}`;
  console.log(
    `Listening on ${siteUrl({...settings, publicUrl: undefined})}${setup}`,
  );

  const stopScheduler = startScheduler(context);
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await Promise.all([app.close(), stopScheduler()]);
}
