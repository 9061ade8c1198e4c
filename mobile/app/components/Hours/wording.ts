import type {Language} from '@village/contract/language';
import {useMemo} from 'react';

import {useHoursTexts} from '../../locales/hours';
import {useLanguage} from '../../locales/useLanguage';

/** What it takes to put hours into words. */
export interface Wording {
  t: ReturnType<typeof useHoursTexts>;
  language: Language;
}

export function useWording(): Wording {
  const t = useHoursTexts();
  const language = useLanguage();
  return useMemo(() => ({t, language}), [t, language]);
}
