import {press, shown} from '../support/app';
import {instantIn} from '../support/days';
import {expect, test} from '../support/fixtures';
import {addPoll} from '../support/polls';

test('7. Closed poll', async ({page, api, village, open}) => {
  const poll = await addPoll(api, village);
  const params = {slug: village.slug, id: poll.id};
  const vote = as =>
    api.call('POST /villages/:slug/polls/:id/votes', {
      as,
      params,
      body: {optionId: poll.options[0].id},
    });
  await vote(village.operator);
  await api.call('PATCH /villages/:slug/polls/:id', {
    as: village.operator,
    params,
    body: {closesAt: instantIn(-1)},
  });

  const latecomer = await api.signUp();
  await open('/polls', {as: latecomer});
  await press(page, /Quel jour pour le marché/);
  await expect(shown(page, '1 vote')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Mercredi · 100%'}),
  ).toBeDisabled();
  await expect(page.getByRole('button', {name: 'Samedi · 0%'})).toBeDisabled();
  await expect(vote(latecomer)).rejects.toThrow('409');
});
