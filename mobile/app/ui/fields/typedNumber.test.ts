import fc from 'fast-check';

import {readNumber, writeNumber} from './typedNumber';

const EUROS = {decimals: 2, scale: 100};
const DEGREES = {decimals: 6, scale: 1};

test('a written price reads back to the cent', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 10_000_000}),
      fc.constantFrom('fr', 'en'),
      (cents, language) => {
        expect(readNumber(writeNumber(cents, EUROS, language), EUROS)).toBe(
          cents,
        );
      },
    ),
  );
});

test('a price reads the same however the French space and sign it', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 10_000_000}),
      fc.constantFrom('', ' ', '\u00a0', '\u202f'),
      fc.constantFrom(
        [',', ''],
        [',', ' €'],
        ['.', '€'],
        ['€', ''],
        [' € ', ''],
        [',', ' euros'],
      ),
      (cents, gap, [comma, ending]) => {
        const [euros, rest] = (cents / 100).toFixed(2).split('.');
        const typed =
          euros.replace(/\B(?=\d{3}$)/, gap) + comma + rest + ending;
        expect(readNumber(typed, EUROS)).toBe(cents);
      },
    ),
  );
});

test.each([
  ['', null],
  ['1 200 €', 120_000],
  ['12,', 1200],
  [',5', 50],
  ['1 250,50 €', 125_050],
  ['19.99', 1999],
  ['1,000', NaN],
  ['1.250,50', NaN],
  ['1e3', NaN],
  ['douze', NaN],
])('the price "%s" is %s cents', (text, cents) => {
  expect(readNumber(text, EUROS)).toBe(cents);
});

test('a pasted coordinate keeps its sign and all its decimals', () => {
  expect(readNumber('-0,5712345678', DEGREES)).toBe(-0.5712345678);
});
