import {aLostCat} from '../server/test/posts';
import {field, goOffline, openTab, press, shown} from './support/app';
import {expect, test} from './support/fixtures';
import {signUpWhenAsked} from './support/guest';
import {pickFromMenu, say} from './support/moderation';
import {addReport, card, choose} from './support/posts';

test('a guest’s message is kept through signing up', async ({
  page,
  village,
  api,
  open,
  openAs,
}) => {
  const owner = await api.signUp('Marie');
  const {id} = await addReport(api, village, owner, aLostCat());
  await open(`/lostfound/${id}`);
  await press(page, 'Send a message');
  await expect(shown(page, /Never pay to get something back/)).toBeVisible();
  await say(page, 'Elle dort dans ma grange.');
  await signUpWhenAsked(page, 'Paul');
  await expect(page).toHaveURL(/\/messages\/\w+/);
  await expect(shown(page, 'Elle dort dans ma grange.')).toBeVisible();

  await field(page, 'Your message').fill('Venez vite');
  await goOffline(page);
  await expect(
    page.getByRole('button', {name: 'Send', exact: true}),
  ).toBeDisabled();
  await expect(field(page, 'Your message')).toHaveValue('Venez vite');

  const owners = await openAs(owner, '');
  await openTab(owners, 'More');
  await press(owners, /^Messages.*1/);
  await expect(card(owners, 'Paul')).toContainText('1 unread message');
  await card(owners, 'Paul').click();
  await expect(field(owners, 'Your message')).toBeVisible();
  await expect(shown(owners, 'Elle dort dans ma grange.')).toBeVisible();
  await press(owners, 'Back');
  await expect(card(owners, 'Paul')).not.toContainText('unread');
});

test('a scammer is reported, blocked and barred, then forgiven', async ({
  page,
  village,
  api,
  open,
  openAs,
}) => {
  const [owner, scammer] = [await api.signUp('Marie'), await api.signUp('Max')];
  const lost = await addReport(api, village, owner, aLostCat());
  const bait = await addReport(
    api,
    village,
    scammer,
    aLostCat({title: 'Perroquet envolé'}),
  );
  const {id} = await api.call('POST /me/conversations', {
    as: scammer,
    body: {itemType: 'lostfound', itemId: lost.id, body: 'Envoyez 50 €.'},
  });

  await open(`/messages/${id}`, {as: owner});
  await press(page, 'Report this message');
  await choose(page, 'Another reason');
  await field(page, 'In a few words').fill('Il veut une rançon');
  await press(page, 'Send the report');
  await pickFromMenu(page, 'Block this person');
  await press(page, 'Block');
  await expect(shown(page, 'You have blocked this person.')).toBeVisible();
  await open('/noticeboard');
  await expect(card(page, lost.title)).toBeVisible();
  await expect(card(page, bait.title)).toHaveCount(0);

  const operator = await openAs(village.operator, '/console/reports');
  await expect(shown(operator, 'Envoyez 50 €.')).toBeVisible();
  await expect(shown(operator, 'Il veut une rançon')).toBeVisible();
  await press(operator, 'Bar the author');
  await press(operator, 'Bar');
  await press(operator, 'Leave it up');
  await expect(shown(operator, 'Nothing to review')).toBeVisible();
  await operator.goto(operator.url().replace('reports', 'bars'));
  await press(operator, 'Lift the bar, Max');
  await expect(shown(operator, 'No account is barred')).toBeVisible();

  await open('/blocks');
  await press(page, 'Unblock, Max');
  await expect(shown(page, 'You have blocked nobody')).toBeVisible();
});
