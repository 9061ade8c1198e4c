import {getLocales} from 'expo-localization';

import {deviceLocale} from './locale';

test('the user’s first language counts, even one that the app does not declare', () => {
  getLocales.mockReturnValueOnce([
    {languageTag: 'de-CH'},
    {languageTag: 'en-GB'},
  ]);
  expect(deviceLocale()).toBe('de-CH');
});
