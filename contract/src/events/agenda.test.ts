import fc from 'fast-check';
import {expect, test} from 'vitest';

import {instantAt, wallTime} from '../time/clock';
import {shiftDay} from '../time/days';
import {listedDay, movedEnd, overAtOf} from './agenda';

const paris = [
  [Date.parse('2027-01-01T00:00Z'), 60],
  [Date.parse('2027-03-28T01:00Z'), 120],
  [Date.parse('2027-10-31T01:00Z'), 60],
];

const event = (startAt, endAt = null) => ({
  startAt,
  endAt,
  overAt: overAtOf(paris, {startAt, endAt}),
});

test('evenings on either side of the change to summer time each keep their day', () => {
  const days = ['2027-03-27T19:00:00Z', '2027-03-28T18:00:00Z'].map(start =>
    listedDay(paris, event(start), 0),
  );
  expect(days).toEqual(['2027-03-27', '2027-03-28']);
});

test('with no end, an event lasts until midnight, and at least three hours', () => {
  expect(event('2027-07-14T08:00:00Z').overAt).toBe('2027-07-14T22:00:00.000Z');
  expect(event('2027-07-14T21:00:00Z').overAt).toBe('2027-07-15T00:00:00.000Z');
});

test('an event of several days is under today while it lasts, then under its first day', () => {
  const fair = event('2027-07-10T08:00:00Z', '2027-07-13T16:00:00Z');
  const days = ['07-01', '07-12', '07-20'].map(day =>
    listedDay(paris, fair, Date.parse(`2027-${day}T10:00Z`)),
  );
  expect(days).toEqual(['2027-07-10', '2027-07-12', '2027-07-10']);
});

test('an evening moved to any day of the year still ends at one in the morning', () => {
  const ball = event('2027-01-16T19:00:00Z', '2027-01-17T00:00:00Z');
  fc.assert(
    fc.property(fc.nat(360), days => {
      const day = shiftDay('2027-01-02', days);
      const end = movedEnd(paris, ball, instantAt(paris, day, 20 * 60));
      expect(wallTime(paris, end)).toEqual({
        day: shiftDay(day, 1),
        minutes: 60,
      });
    }),
    {examples: [[84], [301]]},
  );
});
