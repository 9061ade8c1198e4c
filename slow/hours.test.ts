import {existsSync, readFileSync} from 'node:fs';

import {toGrid} from '@village/contract/hours/grid/toGrid';
import {readHours} from '@village/contract/hours/readHours';
import {comingWeek} from '@village/contract/hours/timetable';
import {shiftDay} from '@village/contract/time/days';
import {describe, expect, test} from 'vitest';

import {disagreements} from '../contract/test/hoursOracle';

const FILE = '../shared/data/opening-hours.json';
const DAYS = 'Lundi Mardi Mercredi Jeudi Vendredi Samedi Dimanche'.split(' ');

/** Every 50 minutes of a week in each season, of each holiday's week and of the dated exceptions. */
const TIMES = [
  '2021-12-27',
  '2024-05-06',
  '2024-05-19',
  '2027-01-04',
  '2027-03-27',
  '2027-05-01',
  '2027-05-13',
  '2027-07-12',
  '2027-09-27',
  '2027-12-24',
]
  .flatMap(first => DAYS.map((_, index) => shiftDay(first, index)))
  .flatMap(day =>
    Array.from({length: 29}, (_, step) =>
      new Date(Date.parse(day) + step * 50 * 60_000).toISOString().slice(0, 16),
    ),
  );

/** The town halls all use one template, which is read here on its own terms. */
function templateWeek(text) {
  const week = DAYS.map(() => []);
  for (const line of text.split('\n')) {
    const days = line.match(/\b[A-Z]\w{4,}/g).map(day => DAYS.indexOf(day));
    const spans = [...line.matchAll(/(\d+)h(\d+) à (\d+)h(\d+)/g)].map(
      ([, a, b, c, d]) => [a * 60 + Number(b), c * 60 + Number(d)],
    );
    week.fill(spans, days[0], days.at(-1) + 1);
  }
  return week;
}

describe.skipIf(!existsSync(FILE))('real opening hours', () => {
  const values = () => JSON.parse(readFileSync(FILE, 'utf8'));

  test('at least 95% are understood, and those fit the grid', () => {
    const all = Object.values(values()).flat();
    const schedules = all.map(readHours).filter(Boolean);
    expect(schedules.length / all.length).toBeGreaterThanOrEqual(0.95);
    expect(schedules.filter(schedule => !toGrid(schedule))).toEqual([]);
  });

  test('OpenStreetMap values agree with the opening_hours library', () => {
    for (const text of values().osm.filter(readHours)) {
      expect(disagreements(text, TIMES), text).toEqual([]);
    }
  });

  test('town halls’ hours give the week that they spell out', () => {
    for (const text of values().french) {
      const entry = {schedule: readHours(text), closure: null};
      const week = comingWeek(entry, '72068', '2027-01-04');
      expect(
        week.map(day => day.open),
        text,
      ).toEqual(templateWeek(text));
    }
  });
});
