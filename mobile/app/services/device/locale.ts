import {getLocales} from 'expo-localization';

/**
 * The user's first language. Hermes's `Intl` is not asked: on iOS it gives the
 * closest language that the app declares, which need not be the user's.
 */
export function deviceLocale(): string {
  return getLocales()[0].languageTag;
}
