import {createRoot} from 'react-dom/client';

import {App} from '../App';
import {currentLanguage} from '../app/locales/i18n';
import {startCrashReports} from '../app/services/crashReports/crashReports';
import {keepAppOffline} from './keepAppOffline';
import {pressOnSpace} from './pressOnSpace';

startCrashReports();
document.documentElement.lang = currentLanguage();
document.addEventListener('keydown', pressOnSpace);
createRoot(document.getElementById('root')!).render(<App />);
keepAppOffline();
