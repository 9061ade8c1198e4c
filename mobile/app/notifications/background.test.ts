import notifee from '@notifee/react-native';
import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';

import {aNotification, displayed, resetPhone} from '../../test/notifications';
import {answerWith, noSignal} from '../../test/scriptedServer';
import {startBackgroundNotifications} from './background';
import {loadToken} from './device/tokenStore';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {Success: 1, Failed: 2},
  registerTaskAsync: jest.fn(async () => {}),
}));

let wake;
const shownIds = () =>
  notifee.displayNotification.mock.calls.map(([{id}]) => id);
const serverHolds = items => answerWith(() => ({data: {items}}));

beforeEach(() => {
  resetPhone();
  startBackgroundNotifications();
  [[, wake]] = defineTask.mock.calls;
});

test('woken with no screen, the app shows what it missed, once', async () => {
  const calls = serverHolds([aNotification(1), aNotification(2)]);
  expect(await wake()).toBe(BackgroundTaskResult.Success);
  await wake();

  expect(shownIds()).toEqual(['n1', 'n2']);
  expect(calls.map(({url}) => url)).toEqual([
    '/devices/current/missed?after=0',
    '/devices/current/missed?after=2',
  ]);
  expect(calls[0].headers['x-device-token']).toBe(await loadToken());
  expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.calls[0][0], {
    minimumInterval: 15,
  });
});

test('what the server sends for a topic or an account left offline is not shown', async () => {
  serverHolds([
    aNotification(1, {topics: ['valmoulin:deals']}),
    aNotification(2, {topics: [], userId: 'marie'}),
    aNotification(3),
  ]);
  await wake();
  expect(shownIds()).toEqual(['n3']);
});

test('a withdrawn notification leaves the tray', async () => {
  const [kept, withdrawn] = [aNotification(1), aNotification(2)];
  serverHolds([kept]);
  notifee.getDisplayedNotifications.mockResolvedValue(
    [kept, withdrawn].map(displayed),
  );
  await wake();
  expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['n2']]);
});

test('with no signal, the system is told that the task failed', async () => {
  answerWith(noSignal);
  expect(await wake()).toBe(BackgroundTaskResult.Failed);
});
