import {HOUR_MS} from '@village/contract/time/days';
import {expect, test} from 'vitest';

import {PASSWORD, useSite} from '../../test/site';
import {transact} from '../db/write';
import {grantOperator} from './store';

const site = useSite({
  mail: true,
  environment: {PUBLIC_URL: 'https://village.example.org/'},
});
const siteWithoutMail = useSite();

async function mailedLink(email) {
  await site.guest.call(
    'POST',
    '/auth/forgotten-password',
    {email},
    {host: 'elsewhere.example.org'},
  );
  return new URL(
    /https:\S+/.exec(site.mails.findLast(mail => mail.to === email).text)[0],
  );
}

const reset = link =>
  site.guest.post('/auth/reset-password', {
    token: link.searchParams.get('token'),
    password: 'a new secret',
  });

test('a mailed link resets the password once, and signs other devices out', async () => {
  const user = await site.user();
  const link = await mailedLink(user.email);
  expect(link.origin + link.pathname).toBe(
    'https://village.example.org/reset-password',
  );
  expect((await reset(link)).body.user.id).toBe(user.id);
  expect((await reset(link)).status).toBe(403);
  expect((await user.get('/me')).status).toBe(401);
});

test('a reset link expires after a day', async () => {
  const link = await mailedLink((await site.user()).email);
  site.travel(25 * HOUR_MS);
  expect((await reset(link)).status).toBe(403);
});

test('the reply tells whether the server sends mail, not who has an account', async () => {
  const ask = ({guest}) =>
    guest.post('/auth/forgotten-password', {email: 'nobody@example.org'});
  expect((await ask(site)).body).toEqual({byEmail: true});
  expect(site.mails.map(mail => mail.to)).not.toContain('nobody@example.org');
  expect((await ask(siteWithoutMail)).body).toEqual({byEmail: false});
});

test('memberships give the role in each village', async () => {
  const [home, next] = [await site.village(), await site.village()];
  const entry = await home.entry();
  const user = await home.publisher(entry);
  await transact(site.db, trx => grantOperator(trx, next.slug, user.id));
  expect((await user.get('/me')).body.memberships).toEqual(
    expect.arrayContaining([
      {
        village: home.slug,
        role: 'publisher',
        publisherEntryId: entry.id,
        publisherEntryIds: [entry.id],
      },
      {
        village: next.slug,
        role: 'operator',
        publisherEntryId: null,
        publisherEntryIds: [],
      },
    ]),
  );
});

test('a guest’s favourites join those of the account', async () => {
  const village = await site.village();
  const [first, second, user] = [
    await village.entry(),
    await village.entry(),
    await village.resident(),
  ];
  await user.put(`/me/favourites/${first.id}`);
  const merged = await user.post('/me/favourites', {
    entryIds: [first.id, second.id, 'gone'],
  });
  expect(merged.body.favourites.sort()).toEqual([first.id, second.id].sort());
  expect(
    (await user.delete(`/me/favourites/${first.id}`)).body.favourites,
  ).toEqual([second.id]);
});

test('deleting an account takes its password, and ends its tokens', async () => {
  const user = await site.user();
  expect((await user.delete('/me', {password: 'not it'})).status).toBe(403);
  expect((await user.delete('/me', {password: PASSWORD})).status).toBe(204);
  expect((await user.get('/me')).status).toBe(401);
});

test('of two operators leaving at once, one must stay', async () => {
  const village = await site.village();
  const second = await village.resident();
  await transact(site.db, trx => grantOperator(trx, village.slug, second.id));
  const replies = await Promise.all(
    [village.operator, second].map(user =>
      user.delete('/me', {password: PASSWORD}),
    ),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([204, 409]);
});
