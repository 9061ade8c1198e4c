import fc from 'fast-check';
import {expect, test} from 'vitest';

import {disagreements} from '../../../test/hoursOracle';
import {rulesArbitrary, wallTimeArbitrary} from '../../../test/schedules';
import {readHours} from '../readHours';
import {erasesARule} from './readOsm';
import {writeOsm} from './writeOsm';

test.each([
  ['Mo-Fr 9h-12h30', 'Mo-Fr 09:00-12:30'],
  ['24/7', 'Mo-Su 00:00-24:00'],
  ['mon-fri 9:00 – 17:30;', 'Mo-Fr 09:00-17:30'],
  ['Sa-Tu 19:30-00:00', 'Mo-Tu,Sa-Su 19:30-24:00'],
  ['Mo,PH 10:00-26:00', 'Mo 10:00-02:00; PH 10:00-02:00'],
  [
    'Mo 09:00-12:00, 14:00-18:00, Tu 09:00-12:00',
    'Mo 09:00-12:00,14:00-18:00, Tu 09:00-12:00',
  ],
  ['Oct-Mar: 08:00-18:00', 'Oct-Mar 08:00-18:00'],
  ['Dec 24: 08:00-16:00', 'Dec 24 08:00-16:00'],
  [
    'Mo 09:00-12:00; 2021 Dec 27-28,Dec 30 off',
    'Mo 09:00-12:00; Dec 30 unknown; 2021 Dec 27-2021 Dec 28 off',
  ],
  [
    'Mo 09:00-12:00; 2026 Dec 24-Jan 02 closed "congés"',
    'Mo 09:00-12:00; 2026 Dec 24-2027 Jan 02 off',
  ],
  ['Sa[1-2,-1] 09:00-12:00; PH unknown', 'Sa[1,2,-1] 09:00-12:00; PH unknown'],
  ['"Sur RDV"', 'Mo-Su "sur rendez-vous"'],
  [
    'Mo 09:00-12:00 || "by appointment"',
    'Mo 09:00-12:00, Mo-Su "sur rendez-vous"',
  ],
])('reads %s', (text, plain) => {
  expect(writeOsm(readHours(text).rules)).toBe(plain);
});

test.each([
  'Mo off',
  'Tu-Sa',
  'closed',
  'Su -17:00',
  'Mo 18:00+',
  'Mo 10:00-13:00-14:00-19:00',
  'Mo 09:00-09:00',
  'Mo 09:60-12:00',
  'Tu-Sa 09:00-12:00; 14:00-19:00',
  'Mo-Fr 08:00-12:00; Mo-Fr 14:00-18:00',
  'sunrise-sunset',
  'Mo-Fr 09:00-12:00; SH off',
  'Mo-Fr 09:00-12:00 "appeler avant"',
  'Mo-Fr 09:00-12:00; Mo off "en hiver"',
  'Feb 30 09:00-12:00',
  'Mo 09:00-12:00; '.repeat(200),
])('makes no claim for %.40s', text => {
  expect(readHours(text)).toBeNull();
});

test('reads back what it writes', () => {
  fc.assert(
    fc.property(rulesArbitrary({nights: true}), rules => {
      fc.pre(!erasesARule(rules));
      expect(readHours(writeOsm(rules))).toEqual({rules});
    }),
    {numRuns: 500},
  );
});

// Nights are left out: the library lets the next day's rule cut them short.
test('is open exactly when the opening_hours library says so', () => {
  const times = fc.array(wallTimeArbitrary, {minLength: 60, maxLength: 60});
  fc.assert(
    fc.property(rulesArbitrary(), times, (rules, sample) => {
      fc.pre(!erasesARule(rules));
      expect(disagreements(writeOsm(rules), sample)).toEqual([]);
    }),
    {numRuns: 200},
  );
});
