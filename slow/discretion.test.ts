import {sql} from 'kysely';
import {expect, test} from 'vitest';

import {openDatabase} from '../server/src/db/open';
import {readSettings} from '../server/src/settings';
import {aLostCat} from '../server/test/posts';
import {outcomeOf, ownPostgres, serving} from './support/servers';
import {registeredDevice} from './support/stream';

const GUESSES_ALLOWED = 10;

test('logs hold no password, token or message, even of requests that fail', async () => {
  const postgres = await ownPostgres();
  const settings = {
    DATABASE_URL: postgres.url.replace('@', ':mot-de-passe-sql@'),
  };
  const {server, api} = await serving(settings);
  const village = await api.addVillage();
  const params = {slug: village.slug};
  const [owner, as] = [await api.signUp(), await api.signUp()];
  const report = await api.call('POST /villages/:slug/lostfound', {
    as: owner,
    params,
    body: aLostCat(),
  });
  const phone = await registeredDevice(api, []);
  const [message, invitation] = [
    'La clé est sous le pot',
    'jeton-d-invitation',
  ];
  const useTheSite = () =>
    Promise.all(
      [
        api.call('POST /me/conversations', {
          as,
          body: {itemType: 'lostfound', itemId: report.id, body: message},
        }),
        api.call('POST /auth/sign-in', {
          body: {email: as.email, password: as.password},
        }),
        api.call('POST /auth/refresh', {body: {refreshToken: as.refreshToken}}),
        api.call('GET /villages/:slug/offer', {
          params,
          query: {token: invitation},
        }),
      ].map(outcomeOf),
    );

  expect((await useTheSite())[0]).toBe('ok');
  await phone.connect(server);
  await fetch(`${server.url}/api/v1/auth/sign-in`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: `{"password": ${as.password}`,
  });
  // PostgreSQL quotes the whole of a row that it refuses.
  const db = await openDatabase(readSettings(settings));
  await sql`alter table messages add check (false) not valid`.execute(db);
  await db.destroy();
  expect((await useTheSite())[0]).toBe('500 server_error');
  postgres.stop();
  await useTheSite();
  postgres.start();
  await server.kill();

  expect(server.logs()).toContain('POST /api/v1/me/conversations failed');
  for (const secret of [
    as.password,
    as.email,
    as.accessToken,
    as.refreshToken,
    phone.token,
    message,
    invitation,
    'mot-de-passe-sql',
  ]) {
    expect(server.logs()).not.toContain(secret);
  }
});

async function guess(server, forwardedFor) {
  const {status} = await fetch(`${server.url}/api/v1/auth/sign-in`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'x-forwarded-for': forwardedFor,
    },
    body: JSON.stringify({
      email: 'mairie@example.org',
      password: 'pas le bon du tout',
    }),
  });
  return status;
}

async function expectLimited(server, headerOf) {
  for (let count = 0; count <= GUESSES_ALLOWED; count++) {
    expect(await guess(server, headerOf(count))).toBe(
      count < GUESSES_ALLOWED ? 401 : 429,
    );
  }
}

test('behind a proxy each client has its own limit, whatever address it claims', async () => {
  const {server} = await serving();
  // A proxy adds the address that it sees after those that the client sent.
  await expectLimited(
    server,
    count => `198.51.100.${count}, 127.0.0.1, 203.0.113.7`,
  );
  expect(await guess(server, '203.0.113.8')).toBe(401);
});

test('a client that is not the proxy cannot name its own address', async () => {
  const {server} = await serving({TRUST_PROXY: '192.0.2.1'});
  await expectLimited(server, count => `198.51.100.${count}`);
});
