import {createRoot} from 'react-dom/client';

import {App} from '../App';
import {currentLanguage} from '../app/locales/i18n';
import {startCrashReports} from '../app/services/crashReports/crashReports';
import {colors} from '../app/styles/theme';
import {keepAppOffline} from './keepAppOffline';
import {linkManifest} from './linkManifest';
import {pressOnSpace} from './pressOnSpace';

startCrashReports();

const page = document.documentElement;
page.lang = currentLanguage();
for (const [name, color] of Object.entries(colors)) {
  page.style.setProperty(`--${name}`, color);
}
document.addEventListener('keydown', pressOnSpace);

createRoot(document.getElementById('root')!).render(<App />);
linkManifest();
keepAppOffline();
