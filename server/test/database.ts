import {randomBytes} from 'node:crypto';

import pg from 'pg';

const server = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(server);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: in memory, or on the PostgreSQL that `TEST_DATABASE_URL` names. */
export async function emptyDatabase() {
  if (!server) {
    return {url: ':memory:', drop: async () => {}};
  }
  const name = `test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = new URL(server);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
