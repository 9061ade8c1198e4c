import {expect, test} from 'vitest';

import {shiftDay} from '../time/days';
import {calendarDay} from './calendarDay';
import {easterSunday} from './holidays';

const NATIONAL =
  '01-01 03-29 05-01 05-06 05-08 05-17 07-14 08-15 11-01 11-11 12-25'.split(
    ' ',
  );

const holidaysOf2027 = insee =>
  Array.from({length: 365}, (_, index) => shiftDay('2027-01-01', index))
    .filter(day => calendarDay(day, insee).holiday)
    .map(day => day.slice(5));

test.each([
  ['72068', []],
  ['2A004', []],
  ['97501', []],
  ['57463', ['03-26', '12-26']],
  ['67482', ['03-26', '12-26']],
  ['68066', ['03-26', '12-26']],
  ['97105', ['05-27']],
  ['97209', ['05-22']],
  ['97302', ['06-10']],
  ['97411', ['12-20']],
  ['97611', ['04-27']],
])('the commune %s has the national holidays and %j', (insee, local) => {
  expect(holidaysOf2027(insee)).toEqual([...NATIONAL, ...local].sort());
});

test.each([
  '2008-03-23',
  '2024-03-31',
  '2028-04-16',
  '2038-04-25',
  '2049-04-18',
  '2076-04-19',
])('Easter falls on %s', day => {
  expect(easterSunday(Number(day.slice(0, 4)))).toBe(day);
});
