import fc from 'fast-check';
import {expect, test} from 'vitest';

import {instantAt, wallTime} from './clock';
import {daysBetween, shiftDay, weekdayOf} from './days';

const paris = [
  [Date.parse('2027-01-01T00:00Z'), 60],
  [Date.parse('2027-03-28T01:00Z'), 120],
  [Date.parse('2027-10-31T01:00Z'), 60],
];

test('wall time agrees with the time-zone database all year', () => {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone: 'Europe/Paris',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const moment = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(moment, date => {
      const [day, hours, minutes] = format.format(date).split(/[ :]/);
      const wall = wallTime(paris, date);
      expect(wall).toEqual({day, minutes: hours * 60 + Number(minutes)});
      expect(wallTime(paris, instantAt(paris, wall.day, wall.minutes))).toEqual(
        wall,
      );
    }),
  );
});

test('a skipped time moves an hour on, and a repeated one takes the first', () => {
  expect(instantAt(paris, '2027-03-28', 150)).toBe('2027-03-28T01:30:00.000Z');
  expect(instantAt(paris, '2027-10-31', 150)).toBe('2027-10-31T00:30:00.000Z');
});

test('days shift and count across months and years', () => {
  fc.assert(
    fc.property(fc.nat(2000), days => {
      const later = shiftDay('2027-01-04', days);
      expect([daysBetween('2027-01-04', later), weekdayOf(later)]).toEqual([
        days,
        days % 7,
      ]);
    }),
  );
});
