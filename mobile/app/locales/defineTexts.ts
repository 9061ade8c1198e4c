import type {Language, Localised} from '@village/contract/language';
import {useTranslation} from 'react-i18next';

import {i18n} from './i18n';
import {keepPunctuationAttached} from './punctuation';

type Values = Record<string, string | number>;

/** `results_one` and `results_other` are both asked for as `results`, with a `count`. */
type WithoutPlural<Key> =
  Key extends `${infer Stem}_${'zero' | 'one' | 'other'}` ? Stem : Key;

export type Translate<Texts> = (
  key: WithoutPlural<keyof Texts>,
  values?: Values,
) => string;

const LANGUAGES: Language[] = ['fr', 'en'];

/**
 * Registers one feature's texts and returns the hook that reads them. They
 * load with the screens that import them. Outside components, use `.t`.
 */
export function defineTexts<Texts extends Record<string, Localised>>(
  namespace: string,
  texts: Texts,
) {
  for (const language of LANGUAGES) {
    const bundle = Object.entries(texts).map(([key, text]) => [
      key,
      keepPunctuationAttached(text[language]),
    ]);
    i18n.addResourceBundle(language, namespace, Object.fromEntries(bundle));
  }
  const useTexts = () =>
    useTranslation(namespace, {i18n}).t as Translate<Texts>;
  return Object.assign(useTexts, {
    t: i18n.getFixedT(null, namespace) as Translate<Texts>,
  });
}
