import {entryTopic} from '@village/contract/notifications/topics';
import {DAY_MS} from '@village/contract/time/days';
import {expect, test} from 'vitest';

import {listen} from '../../test/device';
import {useSite} from '../../test/site';

const site = useSite();

async function club() {
  const village = await site.village();
  const entry = await village.entry({
    kind: 'association',
    name: 'Judo club',
    category: 'Sport',
  });
  const entryId = entry.id;
  const canEdit = async client =>
    (await client.patch(`entries/${entryId}`, {yearlyFee: '15 €'})).status ===
    200;
  const accept = (client, {token}) => client.post('offer/acceptance', {token});
  return {
    ...village,
    entry,
    entryId,
    canEdit,
    accept,
    president: await village.publisher(entry),
  };
}

test('an approved request makes a publisher, and its author is told', async () => {
  const {operator, resident, entryId, canEdit} = await club();
  const user = await resident('Camille');
  const phone = await listen(user);
  const {id} = await user.create('publisher-requests', {
    entryId,
    message: 'Je suis la trésorière.',
  });
  expect((await user.post('publisher-requests', {entryId})).status).toBe(409);
  expect((await operator.get('queues')).body['publisher-requests']).toBe(1);
  expect(
    (await operator.get('publisher-requests?status=pending')).text,
  ).not.toContain(user.email);
  expect(
    (await user.patch(`publisher-requests/${id}`, {status: 'approved'})).status,
  ).toBe(403);
  expect(await canEdit(user)).toBe(false);

  const {body} = await operator.patch(`publisher-requests/${id}`, {
    status: 'approved',
  });
  expect(body).toMatchObject({
    status: 'approved',
    userName: 'Camille',
    decidedAt: expect.any(String),
  });
  expect(await canEdit(user)).toBe(true);
  expect(await phone.received()).toMatchObject([{target: `entry:${entryId}`}]);
  expect(
    (await operator.patch(`publisher-requests/${id}`, {status: 'rejected'}))
      .status,
  ).toBe(409);
});

test('a rejected request gives nothing, and shows to nobody else', async () => {
  const {operator, resident, president, entryId, canEdit} = await club();
  const user = await resident();
  const {id} = await user.create('publisher-requests', {entryId});
  expect([
    await president.items('publisher-requests'),
    (await president.get(`publisher-requests/${id}`)).status,
  ]).toEqual([[], 404]);
  await operator.patch(`publisher-requests/${id}`, {status: 'rejected'});
  expect([
    await canEdit(user),
    await user.items('publisher-requests'),
  ]).toMatchObject([false, [{status: 'rejected'}]]);
});

test('a president hands over, and the link still works after they step down', async () => {
  const {resident, president, entryId, canEdit, accept, guest} = await club();
  const invitation = await president.create('invitations', {entryId});
  expect((await guest.get(`offer?token=${invitation.token}`)).body).toEqual({
    entryId,
    name: 'Judo club',
  });
  await accept(president, invitation);
  await president.delete(`team/${president.id}?entryId=${entryId}`);
  const successor = await resident();
  await accept(successor, invitation);
  expect([await canEdit(president), await canEdit(successor)]).toEqual([
    false,
    true,
  ]);
});

test('an invitation works once, also when used twice at once, and for 14 days', async () => {
  const {resident, president, entryId, accept} = await club();
  const [first, second] = [
    await president.create('invitations', {entryId}),
    await president.create('invitations', {entryId}),
  ];
  const replies = await Promise.all(
    [await resident(), await resident()].map(user => accept(user, first)),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 404]);
  site.travel(14 * DAY_MS);
  expect((await accept(await resident(), second)).status).toBe(404);
});

test('only the operator removes someone else, whose links then stop working', async () => {
  const {operator, president, publisher, entry, entryId, canEdit, accept} =
    await club();
  const invitation = await president.create('invitations', {entryId});
  const path = `team/${president.id}?entryId=${entryId}`;
  expect((await (await publisher(entry)).delete(path)).status).toBe(403);
  expect((await operator.delete(path)).status).toBe(204);
  expect([
    (await accept(president, invitation)).status,
    await canEdit(president),
  ]).toEqual([404, false]);
});

test('a publisher cannot invite operators, nor touch another entry’s team', async () => {
  const {operator, president} = await club();
  const rival = await operator.create('entries', {
    kind: 'merchant',
    name: 'Bar',
    category: 'Bar',
  });
  const {id} = await operator.create('invitations', {entryId: rival.id});
  const replies = await Promise.all([
    president.post('invitations', {}),
    president.post('invitations', {entryId: rival.id}),
    president.get('team'),
    president.get(`team?entryId=${rival.id}`),
    president.delete(`invitations/${id}`),
  ]);
  expect(replies.map(reply => reply.status)).toEqual([403, 403, 403, 403, 403]);
  expect(
    (await operator.get(`team?entryId=${rival.id}`)).body.invitations,
  ).toHaveLength(1);
});

test('the last operator must hand over before stepping down', async () => {
  const {operator, resident, accept} = await club();
  expect((await operator.delete(`team/${operator.id}`)).status).toBe(409);
  const successor = await resident();
  await accept(successor, await operator.create('invitations', {}));
  expect((await operator.delete(`team/${operator.id}`)).status).toBe(204);
  expect([
    (await operator.get('queues')).status,
    (await successor.get('queues')).status,
  ]).toEqual([403, 200]);
});

test('publishers see how many follow them, never who', async () => {
  const {president, resident, guest, entry, entryId} = await club();
  const follower = await resident('Dominique');
  await Promise.all(
    [follower, guest].map(client => listen(client, [entryTopic(entry)])),
  );
  const team = await president.get(`team?entryId=${entryId}`);
  expect(team.body.followers).toBe(2);
  expect(team.text).not.toMatch(new RegExp(`Dominique|${follower.id}|@`));
});
