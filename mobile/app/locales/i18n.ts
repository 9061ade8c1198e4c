import {languageOf, type Language} from '@village/contract/language';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {deviceLocale} from '../services/device/locale';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: languageOf(deviceLocale()),
  fallbackLng: 'fr',
  resources: {},
  initAsync: false,
  // Texts end up in React Native's Text, never in markup.
  interpolation: {escapeValue: false},
});

export function currentLanguage(): Language {
  return languageOf(i18n.language);
}
