import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateAndroid from '@notifee/react-native/dist/validators/validateAndroidNotification';
import {Platform} from 'react-native';

import {displayed} from '../../../test/notifications';
import {taps} from './taps';
import {
  listenToTray,
  noteLaunchingTap,
  readPermission,
  showInTray,
} from './tray';

const message = {id: 'n1', village: 'bourg', target: 'event:a', userId: null};
const item = {
  message,
  title: '<b>Loto</b>',
  body: '1 < 2\n& plus',
  createdAt: 1,
};
const lastShown = () => notifee.displayNotification.mock.lastCall[0];
const systemSays = authorizationStatus =>
  notifee.getNotificationSettings.mockResolvedValueOnce({authorizationStatus});

afterEach(() => {
  Platform.OS = 'ios';
});

test('a user’s text stays text on Android, which reads it as HTML', async () => {
  await showInTray(item);
  expect(lastShown()).toMatchObject({title: item.title, body: item.body});

  Platform.OS = 'android';
  await showInTray(item);
  expect(lastShown()).toMatchObject({
    title: '&lt;b&gt;Loto&lt;/b&gt;',
    body: '1 &lt; 2<br>&amp; plus',
  });
});

test.each(['Details', ''])(
  'notifee’s own checks accept the body "%s"',
  async body => {
    await showInTray({...item, body});
    expect(validateNotification(lastShown()).id).toBe('n1');
    expect(validateAndroid(lastShown().android).pressAction).toMatchObject({
      launchActivity: 'default',
    });
  },
);

test('nothing is shown without the permission', async () => {
  systemSays(AuthorizationStatus.DENIED);
  expect(await showInTray(item)).toBe(false);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each([
  ['ios', 'NOT_DETERMINED', false, 'undecided'],
  ['ios', 'DENIED', false, 'refused'],
  ['ios', 'PROVISIONAL', true, 'granted'],
  ['android', 'DENIED', false, 'undecided'],
  ['android', 'DENIED', true, 'refused'],
])('%s, %s, asked %s: %s', async (system, status, hasAsked, expected) => {
  Platform.OS = system;
  systemSays(AuthorizationStatus[status]);
  expect(await readPermission(hasAsked)).toBe(expected);
});

test('a tap is reported once, with the app open, in the background or not running', async () => {
  listenToTray();
  const [[inForeground]] = notifee.onForegroundEvent.mock.calls;
  const [[inBackground]] = notifee.onBackgroundEvent.mock.calls;
  const detail = id => displayed({...message, id});
  const tapped = [];

  await inBackground({type: EventType.PRESS, detail: detail('launch')});
  taps.add(({id}) => tapped.push(id));
  notifee.getInitialNotification.mockResolvedValueOnce(detail('launch'));
  await noteLaunchingTap();
  await inForeground({type: EventType.PRESS, detail: detail('open')});
  await inBackground({type: EventType.PRESS, detail: detail('behind')});
  await inBackground({type: EventType.DISMISSED, detail: detail('swiped')});
  notifee.getInitialNotification.mockResolvedValueOnce(detail('initial'));
  await noteLaunchingTap();

  expect(tapped).toEqual(['launch', 'open', 'behind', 'initial']);
});
