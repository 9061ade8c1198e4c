import {field, openTab, press, shown} from '../support/app';
import {dayIn} from '../support/days';
import {expect, test} from '../support/fixtures';

test('8. Publisher access', async ({
  page,
  api,
  village,
  open,
  openAs,
  shot,
}) => {
  const entry = await api.addEntry(village);
  await open(`/directory/${entry.id}`, {as: await api.signUp('Camille')});
  await press(page, /Request publisher access/);
  await field(page, 'Message').fill('Je tiens la boulangerie.');
  await shot('request-access');
  await press(page, 'Send the request');
  await expect(shown(page, /^Request sent/)).toBeVisible();

  const townHall = await openAs(village.operator, '/console');
  await press(townHall, /^Publisher requests/);
  await expect(shown(townHall, 'Je tiens la boulangerie.')).toBeVisible();
  await shot('request-queue', townHall);
  await press(townHall, 'Approve');
  await expect(shown(townHall, 'No requests waiting')).toBeVisible();

  await open('/more');
  await press(page, 'Publisher space');
  await press(page, 'Events');
  await press(page, 'Create an event');
  await field(page, 'Title').fill('Nuit du pain');
  // Still the day before in New York, where this browser is.
  await field(page, 'Starts, day').fill(dayIn(1));
  await field(page, 'Starts, time').fill('02:00');
  await field(page, 'Description').fill('Venez voir la première fournée.');
  await shot('event-form');
  await press(page, 'Publish');
  await expect(shown(page, 'Organiser')).toBeVisible();

  await open();
  await openTab(page, 'Agenda');
  await expect(page.getByRole('heading', {level: 2})).toHaveText(['Tomorrow']);
  await expect(page.getByRole('button', {name: /Nuit du pain/})).toBeVisible();
});
