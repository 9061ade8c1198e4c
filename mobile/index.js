import {registerRootComponent} from 'expo';

import {App} from './App';
import {startCrashReports} from './app/services/crashReports/crashReports';

startCrashReports();
registerRootComponent(App);
