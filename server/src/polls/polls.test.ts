import {percentOf} from '@village/contract/polls/poll';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {PASSWORD, useSite} from '../../test/site';

const site = useSite();

const options = count =>
  Array.from({length: count}, (_, n) => ({label: `Choix ${n}`}));
const draft = {
  question: 'Quel jour de marché ?',
  options: options(3),
  opensAt: '2027-05-01T08:00:00Z',
  closesAt: '2027-05-08T18:00:00Z',
};

async function openPoll() {
  site.setTime('2027-05-02T08:00:00Z');
  const village = await site.village();
  const poll = await village.operator.create('polls', draft);
  const vote = (voter, choice = 0) =>
    voter.post(`polls/${poll.id}/votes`, {optionId: poll.options[choice].id});
  return {...village, poll, vote, path: `polls/${poll.id}`};
}

test('a poll has 2 to 6 different options and closes after it opens', async () => {
  const {operator} = await site.village();
  const status = async changes =>
    (await operator.post('polls', {...draft, ...changes})).status;
  expect(
    await Promise.all(
      [1, 2, 6, 7].map(count => status({options: options(count)})),
    ),
  ).toEqual([422, 201, 201, 422]);
  expect(await status({options: [{label: 'Oui'}, {label: 'oui '}]})).toBe(422);
  expect([
    await status({closesAt: draft.opensAt}),
    await status({closesAt: '2027-05-01T08:00:01Z'}),
  ]).toEqual([422, 201]);
});

test('a vote is single and final, also under simultaneous requests', async () => {
  const {resident, vote, path} = await openPoll();
  const voter = await resident();
  await voter.get('/me');
  const replies = await Promise.all(
    [0, 1, 2, 0, 1].map(choice => vote(voter, choice)),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([
    201, 409, 409, 409, 409,
  ]);
  expect((await voter.get(path)).body.totalVotes).toBe(1);
});

test('results are withheld until the reader votes or the poll closes', async () => {
  const {guest, operator, resident, vote, path} = await openPoll();
  await vote(await resident(), 0);
  await vote(await resident(), 0);
  for (const reader of [guest, operator, await resident()]) {
    expect(
      (await reader.get(path)).text + (await reader.get('polls')).text,
    ).not.toMatch(/votes|percent/i);
  }
  const {body} = await vote(await resident(), 1);
  expect(body.options.map(option => option.percent)).toEqual([67, 33, 0]);

  site.setTime('2027-05-08T17:59:59Z');
  expect((await guest.get(path)).body.totalVotes).toBeUndefined();
  expect((await guest.items('polls'))[0].totalVotes).toBeUndefined();
  site.setTime(draft.closesAt);
  expect([
    (await guest.get(path)).body.totalVotes,
    (await guest.items('polls'))[0].totalVotes,
  ]).toEqual([3, 3]);
});

test('votes are taken from the opening until the closing', async () => {
  const {guest, resident, vote} = await openPoll();
  const voteAt = async instant => {
    site.setTime(instant);
    return [
      (await guest.items('polls')).length,
      (await vote(await resident())).status,
    ];
  };
  expect(await voteAt('2027-05-01T07:59:59Z')).toEqual([0, 409]);
  expect(await voteAt(draft.opensAt)).toEqual([1, 201]);
  expect(await voteAt('2027-05-08T17:59:59Z')).toEqual([1, 201]);
  expect(await voteAt(draft.closesAt)).toEqual([1, 409]);
});

test('options cannot change once someone has voted', async () => {
  const {operator, resident, vote, poll, path} = await openPoll();
  await vote(await resident());
  expect((await operator.patch(path, {options: options(2)})).status).toBe(409);
  const extended = await operator.patch(path, {
    ...draft,
    closesAt: '2027-05-09T18:00:00Z',
  });
  expect(extended.body).toMatchObject({
    options: poll.options,
    closesAt: '2027-05-09T18:00:00.000Z',
  });
});

test('a deleted account’s vote stays, without its user', async () => {
  const {resident, vote, poll} = await openPoll();
  const voter = await resident();
  await vote(voter);
  await voter.delete('/me', {password: PASSWORD});
  expect(
    await site.db
      .selectFrom('votes')
      .select('userId')
      .where('pollId', '=', poll.id)
      .execute(),
  ).toEqual([{userId: null}]);
});

test('a percentage is the nearest whole number', () => {
  fc.assert(
    fc.property(
      fc.nat(5000),
      fc.integer({min: 1, max: 5000}),
      (votes, others) => {
        const total = votes + others;
        expect(
          Math.abs(percentOf(votes, total) * total - votes * 100),
        ).toBeLessThanOrEqual(total / 2);
      },
    ),
  );
  expect([percentOf(0, 0), percentOf(1, 8), percentOf(29, 200)]).toEqual([
    0, 13, 15,
  ]);
});
