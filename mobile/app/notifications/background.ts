import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';

import {readPreference} from '../common/preferences';
import {restoreStore} from '../redux/restoreStore';
import {callApi} from '../services/api/callApi';
import {reportError} from '../services/crashReports/crashReports';
import {listenToTray} from './device/tray';
import {position} from './preferences';
import './server/deviceHeader';
import {receive} from './server/receive';
import {tidyTray} from './server/tidyTray';

const TASK = 'catch-up';
/** The least that Android allows. Both systems may wait far longer. */
const INTERVAL_MINUTES = 15;

async function catchUp(): Promise<void> {
  await restoreStore();
  const {items} = await callApi('GET /devices/current/missed', {
    query: {after: readPreference(position)},
  });
  for (const notification of items) {
    await receive(notification);
  }
  await tidyTray();
}

/** For the phone's entry file: the system may load the bundle and mount no screen. */
export function startBackgroundNotifications(): void {
  listenToTray();
  defineTask(TASK, () =>
    catchUp().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  registerTaskAsync(TASK, {minimumInterval: INTERVAL_MINUTES}).catch(
    reportError,
  );
}
