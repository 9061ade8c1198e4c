import {DAY_MS, MINUTE_MS} from '@village/contract/time/days';
import {expect, test} from 'vitest';

import {PASSWORD, useSite} from '../../test/site';

const site = useSite();

const me = ({accessToken}) =>
  site.guest.get('/me', {authorization: `Bearer ${accessToken}`});
const refresh = ({refreshToken}) =>
  site.guest.post('/auth/refresh', {refreshToken});
const signIn = (email, password, ip = '203.0.113.1') =>
  site.guest.call(
    'POST',
    '/auth/sign-in',
    {email, password},
    {'x-forwarded-for': ip},
  );

test('signs up, then in, whatever the case of the address', async () => {
  const account = {
    email: ' Elise@Example.org ',
    password: PASSWORD,
    displayName: 'Élise',
  };
  const {user} = await site.guest.create('/auth/sign-up', account);
  expect(user).toMatchObject({
    email: 'elise@example.org',
    displayName: 'Élise',
    memberships: [],
  });
  expect(user.passwordHash).toBeUndefined();

  expect(
    (await me((await signIn('ELISE@example.org', PASSWORD)).body)).body,
  ).toEqual(user);
  const again = await site.guest.post('/auth/sign-up', account);
  expect([again.status, Object.keys(again.body.fields)]).toEqual([
    409,
    ['email'],
  ]);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const {email} = await site.user();
  const [wrong, unknown] = [
    await signIn(email, 'not it'),
    await signIn('nobody@example.org', 'not it'),
  ];
  expect(wrong.status).toBe(401);
  expect(unknown.body).toEqual(wrong.body);
});

test('an access token lasts 15 minutes, and a session a year from its last use', async () => {
  const {session} = await site.user();
  site.travel(16 * MINUTE_MS);
  expect((await me(session)).status).toBe(401);
  site.travel(364 * DAY_MS);
  const renewed = (await refresh(session)).body;
  site.travel(364 * DAY_MS);
  const last = (await refresh(renewed)).body;
  expect((await me(last)).status).toBe(200);
  site.travel(366 * DAY_MS);
  expect((await refresh(last)).status).toBe(401);
});

test('a refresh whose reply was lost can be made again, even days later', async () => {
  const {session} = await site.user();
  const lost = await refresh(session);
  site.travel(3 * DAY_MS);
  const retried = await refresh(session);
  expect(retried.body.refreshToken).toBe(lost.body.refreshToken);
  expect(retried.body.refreshToken).not.toBe(session.refreshToken);
  expect((await refresh(retried.body)).status).toBe(200);
});

test('a refresh token used after its successor ends the session', async () => {
  const {session} = await site.user();
  const latest = (await refresh((await refresh(session)).body)).body;
  expect((await refresh(session)).status).toBe(401);
  expect((await me(latest)).status).toBe(401);
});

test('a made-up refresh token ends nothing', async () => {
  const {session} = await site.user();
  expect(
    (await refresh({refreshToken: session.refreshToken.replace('.0.', '.1.')}))
      .status,
  ).toBe(401);
  expect((await me(session)).status).toBe(200);
});

test('signing out ends that device’s tokens only', async () => {
  const {session, email} = await site.user();
  const other = (await signIn(email, PASSWORD)).body;
  await site.guest.post('/auth/sign-out', {refreshToken: session.refreshToken});
  expect([(await me(session)).status, (await refresh(session)).status]).toEqual(
    [401, 401],
  );
  expect((await me(other)).status).toBe(200);
});

test('changing the password ends every old token', async () => {
  const user = await site.user();
  const old = {...user.session};
  expect(
    (
      await user.put('/me/password', {
        password: 'not it',
        newPassword: 'a new secret',
      })
    ).status,
  ).toBe(403);
  const changed = await user.put('/me/password', {
    password: PASSWORD,
    newPassword: 'a new secret',
  });
  expect([(await me(old)).status, (await refresh(old)).status]).toEqual([
    401, 401,
  ]);
  expect((await me(changed.body)).status).toBe(200);
  expect((await signIn(user.email, 'a new secret')).status).toBe(200);
});

test('ten guesses get through, even made at once, and lock nobody else out', async () => {
  const [target, neighbour] = [await site.user(), await site.user()];
  const guesses = await Promise.all(
    Array.from({length: 15}, (_, n) => signIn(target.email, `guess ${n}`)),
  );
  expect(guesses.filter(guess => guess.status === 429)).toHaveLength(5);
  expect((await signIn(target.email, PASSWORD)).status).toBe(429);
  expect((await signIn(neighbour.email, PASSWORD)).status).toBe(200);
  expect((await signIn(target.email, PASSWORD, '203.0.113.2')).status).toBe(
    200,
  );
  site.travel(16 * MINUTE_MS);
  expect((await signIn(target.email, PASSWORD)).status).toBe(200);
});

test('a village hall of 200 signs up on one Wi-Fi', async () => {
  const replies = await Promise.all(
    Array.from({length: 200}, (_, n) =>
      site.guest.post('/auth/sign-up', {
        email: `hall${n}@example.org`,
        password: PASSWORD,
        displayName: `Guest ${n}`,
      }),
    ),
  );
  expect(new Set(replies.map(reply => reply.status))).toEqual(new Set([201]));
});
