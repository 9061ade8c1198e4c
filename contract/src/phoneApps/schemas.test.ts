import fc from 'fast-check';
import {expect, test} from 'vitest';

import {readPhoneApp} from './schemas';

const least = {
  name: "L’Isle-d'Été",
  appId: 'org.example.isle',
  server: 'https://village.example.org',
};
const read = changes => readPhoneApp(JSON.stringify({...least, ...changes}));

test('three settings are enough, and blank ones count as unset', () => {
  expect(read({server: 'https://Village.example.org/', sentryDsn: ''})).toEqual(
    {
      ...least,
      homeVillage: null,
      icon: null,
      sentryDsn: null,
      androidMapsKey: null,
      androidFingerprints: [],
      appleTeamId: null,
    },
  );
});

test('a file saved with a byte-order mark reads the same', () => {
  expect(readPhoneApp(`\ufeff${JSON.stringify(least)}`)).toEqual(read({}));
});

test.each([
  ['server', 'http://village.example.org'],
  ['server', 'https://example.org/village'],
  ['appId', 'fr.saint-orme.app'],
  ['appId', 'valmoulin'],
  ['homeVillage', 'Val Moulin'],
  ['androidFingerprints', ['AB:CD']],
  ['homevillage', 'valmoulin'],
])('a wrong %s is named', (setting, value) => {
  expect(() => read({[setting]: value})).toThrow(setting);
});

test('no name can carry build syntax', () => {
  const syntax = fc.constantFrom('$', '//', '"', '<', '&', '\\', '\n', ';');
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z]{1,9}$/), syntax, (word, mark) => {
      expect(read({name: word}).name).toBe(word);
      expect(() => read({name: word + mark + word})).toThrow('name');
    }),
  );
});
