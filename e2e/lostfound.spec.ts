import {aFoundCat, aLostCat} from '../server/test/posts';
import {choosePhotos, field, press, shown} from './support/app';
import {expect, test} from './support/fixtures';
import {signUpWhenAsked} from './support/guest';
import {say} from './support/moderation';
import {addReport, card, choose, describePost} from './support/posts';
import {listening} from './support/push';

test('a lost cat is found, matched, talked over and resolved', async ({
  page,
  village,
  api,
  open,
  openAs,
}) => {
  const [owner, finder] = [await api.signUp('Marie'), await api.signUp('Paul')];
  const lost = await addReport(
    api,
    village,
    owner,
    aLostCat({contactMode: 'phone', phone: '0639980001'}),
  );
  const found = aFoundCat();

  const finders = await openAs(finder, '/report-form');
  await choose(finders, 'I found');
  await expect(shown(finders, /Keep one detail back/)).toBeVisible();
  await describePost(finders, found);
  await press(finders, 'Add species, colours or chip');
  await field(finders, 'Chip').fill('2abc 123');
  await press(finders, 'Publish');
  await expect(shown(finders, /only you can see: 2ABC123/)).toBeVisible();
  await expect(card(finders, lost.title)).toContainText(/same coat/i);
  await card(finders, lost.title).click();
  await expect(shown(finders, 'Call 06 39 98 00 01')).toBeVisible();

  await press(finders, 'Send a message');
  await say(finders, 'Je crois que c’est la vôtre.');
  await expect(finders).toHaveURL(/\/messages\//);

  await Promise.all([
    listening(page),
    open(`/lostfound/${lost.id}`, {as: owner}),
  ]);
  await expect(card(page, found.title)).toBeVisible();
  await press(page, 'Open the conversation');
  await expect(shown(page, 'Je crois que c’est la vôtre.')).toBeVisible();
  await say(page, 'C’est elle, j’arrive.');
  await expect(shown(finders, 'C’est elle, j’arrive.')).toBeVisible();
  await expect(field(page, 'Your message')).toHaveValue('');
  await say(finders, 'Je vous attends.');
  await expect(shown(page, 'Je vous attends.')).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Mark as resolved');
  await expect(shown(page, 'Reopen the report')).toBeVisible();

  await finders.reload();
  await press(finders, /This post has ended/);
  await expect(shown(finders, /^Resolved$/)).toBeVisible();
  await expect(shown(finders, /06 39 98/)).toHaveCount(0);
});

test('a dog lost in one village is found in the next', async ({
  page,
  village,
  api,
  open,
}) => {
  const next = await api.addVillage({name: 'Pont-des-Saules', lat: 47.766});
  await api.cli('link', village.slug, next.slug);
  const found = await addReport(
    api,
    next,
    await api.signUp('Paul'),
    aFoundCat({
      title: 'Beagle sur la route',
      description: 'Chien tricolore avec un collier bleu, très gentil.',
    }),
  );

  await open('/noticeboard', {as: await api.signUp('Marie')});
  await expect(shown(page, 'No reports yet')).toBeVisible();
  await press(page, 'Nearby');
  await expect(card(page, found.title)).toContainText(
    /Pont-des-Saules · 4\skm/,
  );
  await press(page, 'New report');
  await describePost(page, {
    title: 'Oscar a fugué',
    description: 'Notre beagle tricolore porte un collier bleu.',
  });
  await press(page, 'Publish');
  await expect(card(page, found.title)).toContainText(
    /Pont-des-Saules.*same breed/i,
  );

  await card(page, found.title).click();
  await expect(page).toHaveURL(
    new RegExp(`/${next.slug}/lostfound/${found.id}`),
  );
  await press(page, 'Back');
  await press(page, 'Not a match');
  await press(page, 'Dismiss');
  await expect(shown(page, /No report looks like yours/)).toBeVisible();
});

test('a guest who saw it signs up and keeps what they typed', async ({
  page,
  village,
  api,
  open,
  openAs,
}) => {
  const owner = await api.signUp('Marie');
  const path = `/lostfound/${(await addReport(api, village, owner, aLostCat())).id}`;
  await open(path);
  await press(page, 'I saw it');
  await field(page, 'Where').fill('Derrière l’église');
  await press(page, 'Send');
  await signUpWhenAsked(page, 'Paul');
  await expect(shown(page, /seen once since/)).toBeVisible();
  await expect(shown(page, 'Derrière l’église')).toHaveCount(0);

  await expect(
    shown(await openAs(owner, path), 'Derrière l’église'),
  ).toBeVisible();
});

test('a found object’s form outlives a restart and a failed upload', async ({
  page,
  village,
  api,
  open,
}) => {
  await api.addEntry(village, {dropOffPoint: true, hours: '24/7'});
  await open('/report-form', {as: await api.signUp()});
  await choose(page, 'I found');
  await choose(page, 'An object');
  await describePost(page, {
    title: 'Trois clés',
    description: 'Ramassées devant l’école.',
  });
  await press(page, /^Where is the object/);
  await choose(page, 'Boulangerie du Moulin');
  page.once('dialog', dialog => dialog.accept());
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Trois clés');

  await page.route('**/photos', route => route.fulfill({status: 500}), {
    times: 1,
  });
  await choosePhotos(page);
  await expect(shown(page, /could not be uploaded/)).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Trois clés');
  await press(page, 'Retry photo 1');
  await press(page, 'Publish');
  await expect(card(page, 'Boulangerie du Moulin')).toContainText('Open');
  expect(
    (
      await api.call('GET /villages/:slug/lostfound', {
        params: {slug: village.slug},
      })
    ).items,
  ).toMatchObject([{subject: 'keys', photos: {length: 1}}]);
});
