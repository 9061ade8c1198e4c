import {registerRootComponent} from 'expo';

import {App} from './App';
import {startBackgroundNotifications} from './app/notifications/background';
import {startCrashReports} from './app/services/crashReports/crashReports';

startCrashReports();
startBackgroundNotifications();
registerRootComponent(App);
