import {
  heading,
  launch,
  linkTo,
  press,
  strayText,
  tapLink,
  type,
} from './phone';

import {join} from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import notifee from '@notifee/react-native';
import {act, cleanup, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, Linking, Modal} from 'react-native';

import {startServer} from '../../../e2e/support/server';
import {signOut} from '../../app/auth/session';
import {screens} from '../../app/navigation/registry';
import {navigationRef, START} from '../../app/navigation/stack';
import {tabs} from '../../app/navigation/tabs';
import {keepSession} from '../../app/services/api/sessionTokens';
import {pickPhotos} from '../../app/services/device/photos';
import {loadTokens} from '../../app/services/device/tokens';
import {hideToast} from '../../app/ui/showToast';
import {aNotification, displayed} from '../notifications';
import {serveFrom} from './network';
import {fillVillage, sampleLink} from './village';

jest.mock('../../app/services/device/photos', () => ({pickPhotos: jest.fn()}));

const BAKERY = 'Boulangerie du Moulin';
const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
let server;
let village;

const sessionOf = ({email, password}) =>
  village.api.call('POST /auth/sign-in', {body: {email, password}});
const signInAs = async person => keepSession(await sessionOf(person));

async function typeSignIn() {
  await type('E-mail address', village.resident.email);
  await type('Password', village.resident.password);
  await press('Sign in');
}

beforeAll(async () => {
  server = await startServer();
  village = await fillVillage(server);
  // Compiled here, so that no test's patience is spent on it.
  await Promise.all(
    Object.values({...tabs, ...screens}).map(({load}) => load()),
  );
}, 300_000);
afterAll(() => server.stop());

beforeEach(() => serveFrom(server.url));
afterEach(async () => {
  await act(async () => hideToast());
  cleanup();
  serveFrom(undefined);
  await signOut();
  // Replies come when the server sends them, which is outside any `act`.
  expect(errors.mock.calls.filter(([text]) => !/\bact\(/.test(text))).toEqual(
    [],
  );
});

test('a guest walks the tabs, calls a shop and opens its site', async () => {
  launch();
  await screen.findByText('Marché déplacé');
  for (const [tab, text] of [
    ['Agenda', 'Loto de l’école'],
    ['Noticeboard', 'Chatte tigrée perdue'],
    ['More', 'Important numbers'],
    ['Directory', BAKERY],
  ]) {
    await press(tab, 'tab');
    await screen.findByText(text);
  }
  await press(new RegExp(`^${BAKERY}`));
  await press('Call');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:0261910001');

  await press('Website');
  await heading('boulangerie.example.org');
  await tapLink(linkTo(`events/${village.event.id}`));
  await heading('Loto de l’école');
  expect(screen.UNSAFE_queryByType('WebView')).toBeNull();
});

test('a link that starts the app opens its screen, with a way back', async () => {
  launch(`org.example.valmoulin://valmoulin/directory/${village.bakery.id}`);
  await heading(BAKERY);
  await press('Back');
  expect(await screen.findByText('Marché déplacé')).toBeOnTheScreen();
});

test('a notification that starts the app opens its screen', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce(
    displayed(aNotification(1, {target: `event:${village.event.id}`})),
  );
  launch();
  await heading('Loto de l’école');
  await press('Back');
  expect(await screen.findByText('Marché déplacé')).toBeOnTheScreen();
});

test('a sheet makes way for a link, and comes back with its screen', async () => {
  const sheets = () =>
    screen.UNSAFE_queryAllByType(Modal).filter(({props}) => props.visible);
  launch(linkTo(`classifieds/${village.ad.id}`));
  await press('More actions');
  expect(sheets()).toHaveLength(1);

  await tapLink(linkTo(`directory/${village.bakery.id}`));
  await heading(BAKERY);
  expect(sheets()).toHaveLength(0);
  await press('Back');
  expect(sheets()).toHaveLength(1);
});

test('a guest signs in to post an ad with a photo', async () => {
  pickPhotos.mockResolvedValue({
    status: 'picked',
    photos: [
      {
        uri: join(__dirname, 'photo.webp'),
        name: 'photo.webp',
        type: 'image/webp',
      },
    ],
  });
  launch(linkTo('noticeboard'));
  await press('Classifieds', 'tab');
  await press('New ad');
  await press('Sign in');
  await typeSignIn();

  await type('Title', 'Vélo de course');
  await type('Description', 'Cadre en acier, pneus neufs.');
  await press('Gallery');
  await press('Back');
  await press('Keep editing');
  await press('Publish');
  await waitFor(() =>
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalled(),
  );
  await press(/^Category/);
  await press(/Leisure/, 'radio');
  await press('Publish');
  await heading('Vélo de course');

  const {items} = await village.api.call('GET /villages/:slug/classifieds', {
    params: {slug: 'valmoulin'},
  });
  expect(items[0]).toMatchObject({
    title: 'Vélo de course',
    photos: [expect.any(String)],
  });
});

test('a session that ends during a form leads to sign-in and back to the form', async () => {
  await signInAs(village.resident);
  launch(linkTo('report-form'));
  await type('Title', 'Clés perdues');
  await type('Description', 'Trois clés sur un anneau.');
  const {refreshToken} = await loadTokens();
  await village.api.call('POST /auth/sign-out', {body: {refreshToken}});

  await press('Publish');
  await typeSignIn();
  await screen.findByDisplayValue('Clés perdues');
  await press('Publish');
  expect(await heading('Clés perdues')).toBeOnTheScreen();
});

test('messages that were read leave the phone with the account', async () => {
  const stored = async () =>
    JSON.stringify(
      await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    );
  await signInAs(village.resident);
  launch(linkTo(`messages/${village.conversation.id}`));
  await waitFor(async () =>
    expect(await stored()).toMatch('Toujours à vendre'),
  );

  await act(signOut);
  await waitFor(async () =>
    expect(await stored()).not.toMatch(/Toujours à vendre|habitant-/),
  );
  expect(screen.queryByText(/Toujours à vendre/)).toBeNull();
});

test('with the server down, what was read shows under the banner', async () => {
  launch(linkTo('directory'));
  await screen.findByText(BAKERY);
  screen.unmount();

  serveFrom(undefined);
  launch(linkTo('directory'));
  await screen.findByText('Offline – showing saved data');
  expect(await screen.findByText(BAKERY)).toBeOnTheScreen();
});

describe('a link opens', () => {
  let session;
  beforeAll(async () => {
    session = await sessionOf(village.operator);
  });

  test.each(Object.keys(screens).filter(name => name !== START))(
    '%s',
    async name => {
      await keepSession(session);
      launch(sampleLink(screens[name], village));
      await screen.findAllByRole('heading', {}, {interval: 10});
      await waitFor(
        () => expect(screen.queryAllByRole('progressbar').length).toBe(0),
        {interval: 10},
      );
      expect(navigationRef.getCurrentRoute().name).toBe(name);
      expect(screen.queryByText('This page could not be shown')).toBeNull();
      expect(strayText()).toEqual([]);
    },
  );
});
