import {isLegalPage, LEGAL_TITLES} from '@village/contract/legal/page';

import {useLegalTexts} from '../../locales/legal';
import {useLanguage} from '../../locales/useLanguage';
import {useRead} from '../../services/api/useRead';

export function useLegalPage(page: string) {
  const t = useLegalTexts();
  const language = useLanguage();
  return {
    reading: useRead('GET /villages/:slug/legal/:page', {params: {page}}),
    title: isLegalPage(page) ? LEGAL_TITLES[page][language] : t('title'),
  };
}
