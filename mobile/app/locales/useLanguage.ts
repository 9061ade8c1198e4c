import {languageOf, type Language} from '@village/contract/language';
import {useTranslation} from 'react-i18next';

import {i18n} from './i18n';

export function useLanguage(): Language {
  return languageOf(useTranslation(undefined, {i18n}).i18n.language);
}
