import {randomBytes} from 'node:crypto';

import {TestApi} from '../e2e/support/api';
import {startServer, type Server} from '../e2e/support/server';
import {Stage} from './Stage';
import {addAccounts} from './fill/accounts';
import {addAnnouncements, addEvents} from './fill/agenda';
import {addAbuseReports, addConversations} from './fill/exchanges';
import {addDeals} from './fill/deals';
import {addEntries, addRequests} from './fill/directory';
import {addAds, addReports} from './fill/noticeboard';
import {addNumbers} from './fill/numbers';
import {addPolls} from './fill/polls';
import {addVillages, describeVillages, linkVillages} from './fill/villages';

export interface Demo {
  server: Server;
  stage: Stage;
  /** Every account's. */
  password: string;
}

const STEPS = [
  describeVillages,
  linkVillages,
  addEntries,
  addRequests,
  addNumbers,
  addDeals,
  addPolls,
  addReports,
  addAds,
  addConversations,
  addAbuseReports,
  addEvents,
  addAnnouncements,
];

/**
 * A server on a throwaway data folder, filled with the invented villages. It
 * takes no other setting than its address, so it cannot reach real data.
 */
export async function startDemo({
  PORT = '0',
  HOST = '',
}: NodeJS.ProcessEnv = {}): Promise<Demo> {
  const server = await startServer({settings: {PORT, HOST}});
  const stage = new Stage(new TestApi(server));
  const password = randomBytes(6).toString('hex');
  try {
    await Promise.all([
      addVillages(stage, server, password),
      addAccounts(stage, password),
    ]);
    for (const step of STEPS) {
      await step(stage);
    }
  } catch (error) {
    await server.stop();
    throw error;
  }
  return {server, stage, password};
}
