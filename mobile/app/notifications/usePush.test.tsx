import notifee from '@notifee/react-native';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {displayed, resetPhone} from '../../test/notifications';
import {aSession, answerWith} from '../../test/scriptedServer';
import {leaveAccount} from '../auth/account';
import {signInWith} from '../auth/session';
import {followedVillages} from '../common/homeVillage';
import {readPreference} from '../common/preferences';
import {setPathOpener} from '../navigation/openPath';
import {refreshReads} from '../redux/refreshReads';
import {store} from '../redux/store';
import {MemoryPushChannel} from './MemoryPushChannel';
import {useFollow} from './useFollow';
import {useFollowedVillages} from './useFollowedVillages';
import {usePush} from './usePush';
import {useTopic} from './useTopic';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('../redux/refreshReads');

const DEFAULTS = ['valmoulin:alerts', 'valmoulin:lostfound'];
const fair = {id: 'n1', village: 'bourg', target: 'event:fair', userId: null};
const openedPath = jest.fn();

async function startApp(channel = new MemoryPushChannel()) {
  const {result} = renderHook(
    () => {
      usePush(channel);
      return {
        judo: useFollow({village: 'valmoulin', id: 'judo'}),
        villages: useFollowedVillages(),
        setLostFound: useTopic('valmoulin:lostfound')[1],
      };
    },
    {wrapper: ({children}) => <Provider store={store}>{children}</Provider>},
  );
  await waitFor(() => expect(channel.token).not.toBeNull());
  return {channel, app: result};
}

function signIn(topics) {
  const session = aSession(1);
  const user = {...session.user, topics};
  return act(() => signInWith(Promise.resolve({...session, user})));
}

beforeEach(() => {
  resetPhone();
  setPathOpener(openedPath);
  answerWith(() => ({status: 204}));
});

test('launching registers the home village’s defaults and asks no permission', async () => {
  const {channel} = await startApp();
  expect(channel.topics).toEqual(DEFAULTS);
  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

test('following adds topics, and asks the permission the first time only', async () => {
  const {channel, app} = await startApp();
  await act(async () => app.current.judo.toggle());
  await act(async () => app.current.villages.toggle('bourg'));

  expect(channel.topics).toEqual([
    ...DEFAULTS,
    'valmoulin:entry:judo',
    'bourg:alerts',
    'bourg:events',
  ]);
  expect(readPreference(followedVillages)).toEqual(['bourg']);
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

test('a message refreshes the screen, and its tap opens the event in its own village', async () => {
  const {channel} = await startApp();
  expect(channel.fire('valmoulin:deals', fair)).toBe(false);
  expect(channel.fire('valmoulin:alerts', fair)).toBe(true);
  await waitFor(() => expect(refreshReads).toHaveBeenCalled());

  await act(async () => channel.tap(fair));
  expect(openedPath.mock.calls).toEqual([['/bourg/events/fair']]);
});

test('a tap that launched the app opens its target once the app is ready', async () => {
  setPathOpener();
  const channel = new MemoryPushChannel();
  channel.tap(fair);
  await startApp(channel);
  setPathOpener(openedPath);
  expect(openedPath.mock.calls).toEqual([['/bourg/events/fair']]);
});

test('an account’s topics come with it and leave with it; what is off stays off', async () => {
  const {channel, app} = await startApp();
  await signIn([...DEFAULTS, 'valmoulin:entry:judo']);
  expect(app.current.judo.isFollowing).toBe(true);

  await act(async () => app.current.setLostFound(false));
  await act(async () => leaveAccount());
  expect(channel.topics).toEqual(['valmoulin:alerts']);
});

test('signing out takes personal notifications out of the tray, and no other', async () => {
  await startApp();
  await signIn([]);
  notifee.getDisplayedNotifications.mockResolvedValueOnce(
    [fair, {...fair, id: 'private', userId: 'marie'}].map(displayed),
  );
  await act(async () => leaveAccount());
  expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['private']]);
});
