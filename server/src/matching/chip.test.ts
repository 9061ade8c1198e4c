import fc from 'fast-check';
import {expect, test} from 'vitest';
import {findChips, hideChips} from './chip';

const chip = fc.stringMatching(/^[1-9]\d{14}$/);
const gaps = fc.array(fc.constantFrom('', '', ' ', '.', '-', '\u00a0'), {
  minLength: 15,
  maxLength: 15,
});

test('a chip is found and hidden however it is spaced, next to a phone too', () => {
  fc.assert(
    fc.property(chip, gaps, (number, spacing) => {
      const typed = [...number]
        .map((digit, at) => (at ? spacing[at] : '') + digit)
        .join('');
      const text = `Tél. 06 39 98 00 01 ${typed}, merci`;
      expect(findChips(text)).toEqual([number]);
      expect(hideChips(text)).toBe('Tél. 06 39 98 00 01 •••, merci');
    }),
  );
});

test.each([
  ['Tatouée ABC 123 à l’oreille', 'ABC123'],
  ['tatouage oreille droite : 2fgh456', '2FGH456'],
  ['tattoo 123-XYZ', '123XYZ'],
  ['puce n°25026960412345', '25026960412345'],
  ['Pucé, appelez le 06 39 98 00 01', null],
  ['06 39 98 00 01 / 06 39 98 00 02', null],
  ['Tatoué, vu sur 200 mètres', null],
  ['Clé de Peugeot 208 GTI', null],
])('%s holds %s', (text, expected) => {
  expect(findChips(text)[0] ?? null).toBe(expected);
});

test('the number given in the form is hidden even with no word to announce it', () => {
  expect(hideChips('Oreille : abc 123.', 'ABC123')).toBe('Oreille : •••.');
});
