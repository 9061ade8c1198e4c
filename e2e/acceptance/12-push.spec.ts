import {field, press} from '../support/app';
import {addEvent} from '../support/events';
import {expect, test} from '../support/fixtures';
import {changingTopics, listening, toastOf} from '../support/push';

test('12. Push', async ({page, api, village, open, openAs}) => {
  const event = await addEvent(api, village);
  await Promise.all([listening(page), open('/topics')]);
  await changingTopics(page, () =>
    page.getByRole('switch', {name: /^Events/}).click(),
  );

  const desk = await openAs(village.operator, '/console/push');
  const choose = async (label: RegExp, name: string) => {
    await press(desk, label);
    await desk.getByRole('radio', {name}).click();
  };
  await choose(/^Topic/, 'Events');
  await field(desk, 'Title').fill('Tous au loto');
  await field(desk, 'Message').fill('Rendez-vous à la salle des fêtes.');
  await choose(/^Tapping it opens/, 'An event');
  await choose(/^Target item/, event.title);
  await press(desk, 'Send');

  await toastOf(page, 'Tous au loto').getByRole('button').click();
  await expect(page).toHaveURL(new RegExp(`/events/${event.id}$`));
  await expect(page.getByRole('heading', {name: event.title})).toBeVisible();
});
