import fc from 'fast-check';
import {expect, test} from 'vitest';

import {seasonArbitrary, spansArbitrary} from '../../../test/schedules';
import {readHours} from '../readHours';
import {CLOSED_DAY, EMPTY_GRID, writeGrid} from './grid';
import {toGrid} from './toGrid';

const gridOf = text => toGrid(readHours(text));

test.each([
  [
    'Mar-sam 7h-13h et 15h30-19h, fermé le jeudi',
    'Tu-We,Fr-Sa 07:00-13:00,15:30-19:00',
  ],
  [
    'Mo-Su 10:00-15:00, Fr-Sa 18:00-02:00',
    'Mo-Th,Su 10:00-15:00; Fr-Sa 10:00-15:00,18:00-02:00',
  ],
  [
    'Apr-Sep 07:00-20:00; Oct-Mar 08:00-18:00',
    'Mo-Su 07:00-20:00; Oct-Mar 08:00-18:00',
  ],
  ['Mo-Su,PH 10:00-22:00', 'Mo-Su 10:00-22:00; PH 10:00-22:00'],
])('%s fills a grid', (text, written) => {
  expect(writeGrid(gridOf(text))).toBe(written);
});

test('dates that a week cannot show outlive an edit', () => {
  const grid = gridOf(
    'Mo 09:00-12:00; Sa[1] 09:00-11:00; PH off; 2027 Dec 27 off',
  );
  const week = grid.week.with(1, {open: [[840, 1020]], appointment: []});
  expect(writeGrid({...grid, week})).toBe(
    'Mo 09:00-12:00; Tu 14:00-17:00; Sa[1] 09:00-11:00; PH off; 2027 Dec 27 off',
  );
});

test('there is no grid when one would change the hours', () => {
  expect(gridOf('Mo-Sa 09:00-19:00; PH Mo-Fr 09:00-12:00')).toBeNull();
});

test('a grid that is never open gives no text', () => {
  expect(writeGrid({...EMPTY_GRID, holidays: CLOSED_DAY})).toBeNull();
});

const day = fc.oneof(
  fc.constant(CLOSED_DAY),
  fc.record({
    open: fc.oneof(spansArbitrary({nights: true}), fc.constant([])),
    appointment: fc.constantFrom([], [], [[0, 1440]], [[120, 240]]),
  }),
);
const week = fc.array(day, {minLength: 7, maxLength: 7});

test('a saved grid opens again with the same week and seasons', () => {
  const grids = fc.record({
    week: week.filter(days => days.some(({open}) => open.length > 0)),
    seasons: fc.array(fc.record({dates: seasonArbitrary, week}), {
      maxLength: 1,
    }),
    holidays: fc.oneof(fc.constantFrom('unsaid', 'usual'), day),
    kept: fc.constant([]),
  });
  fc.assert(
    fc.property(grids, grid => {
      expect(gridOf(writeGrid(grid))).toEqual(grid);
    }),
    {numRuns: 60},
  );
});
