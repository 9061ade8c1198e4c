import fc from 'fast-check';

import {formatFor} from './useFormat';

const PARIS = [
  [0, 60],
  [Date.parse('2027-03-28T01:00:00Z'), 120],
  [Date.parse('2027-10-31T01:00:00Z'), 60],
];
const fr = formatFor(PARIS, 'fr');
const en = formatFor(PARIS, 'en');

const plain = text => text.replace(/\s/g, ' ');
const moments = fc.integer({
  min: Date.parse('2027-01-01T00:00:00Z'),
  max: Date.parse('2028-01-01T00:00:00Z'),
});
const inParis = (locale, options) =>
  new Intl.DateTimeFormat(locale, {timeZone: 'Europe/Paris', ...options});

test('days and times agree with the time-zone database', () => {
  const time = inParis('en-GB', {hour: '2-digit', minute: '2-digit'});
  const day = inParis('fr', {weekday: 'long', day: 'numeric', month: 'long'});
  const fullDay = inParis('en-GB', {dateStyle: 'long'});
  fc.assert(
    fc.property(moments, moment => {
      expect(en.time(moment)).toBe(time.format(moment));
      expect(plain(en.date(moment, 'full'))).toBe(fullDay.format(moment));
      expect(plain(fr.date(moment, 'long'))).toBe(
        day.format(moment).replace(' 1 ', ' 1er '),
      );
    }),
  );
});

test('a French time reads back as its minutes', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: 1439}), minutes => {
      const [, hour, minute = 0] = /^(\d+) h(?: (\d\d))?$/.exec(
        plain(fr.minutes(minutes)),
      );
      expect(hour * 60 + Number(minute)).toBe(minutes);
    }),
  );
});

test('a price keeps every cent and shows none for whole euros', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: 10_000_000}), cents => {
      const [, euros, rest] = /^(\d+)(?:,(\d\d))?€$/.exec(
        fr.price(cents).replace(/\s/g, ''),
      );
      expect(euros * 100 + Number(rest ?? 0)).toBe(cents);
      expect(rest).not.toBe('00');
    }),
  );
});

test('a distance stays within its rounding and is never zero', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: 200_000}), metres => {
      const [figure, unit] = plain(en.distance(metres / 1000)).split(' ');
      const shown = figure * (unit === 'km' ? 1000 : 1);
      expect(shown).toBeGreaterThan(0);
      expect(Math.abs(shown - metres)).toBeLessThan(metres < 10_000 ? 51 : 501);
    }),
  );
});

test('an age is never zero or negative, even when clocks disagree', () => {
  fc.assert(
    fc.property(moments, fc.integer({min: -1e7, max: 1e9}), (now, age) => {
      expect(fr.ago(now - age, now)).not.toMatch(/\b0\b|-|NaN|undefined/);
    }),
  );
});

test.each([
  ['2027-01-06T11:00:30Z', 'à l’instant', 'just now'],
  ['2027-01-06T10:55:00Z', 'il y a 5 min', '5 min ago'],
  ['2027-01-05T23:30:00Z', 'il y a 11 h', '11 h ago'],
  ['2027-01-05T22:30:00Z', 'hier', 'yesterday'],
  ['2027-01-03T12:00:00Z', 'il y a 3 jours', '3 days ago'],
  ['2026-12-01T12:00:00Z', 'le 1er décembre 2026', 'on 1 December 2026'],
])('%s, seen at noon on 6 January', (instant, french, english) => {
  const now = '2027-01-06T11:00:00Z';
  expect(plain(fr.ago(instant, now))).toBe(french);
  expect(plain(en.ago(instant, now))).toBe(english);
});

test('headings turn at the village’s midnight', () => {
  const now = '2027-01-05T23:30:00Z';
  const days = ['2027-01-06', '2027-01-07', '2027-01-16', '2028-01-16'];
  expect(days.map(day => plain(fr.dayHeading(day, now)))).toEqual([
    'Aujourd’hui',
    'Demain',
    'Samedi 16 janvier',
    'Dimanche 16 janvier 2028',
  ]);
});

test('a span names its second day only when it has one', () => {
  const start = '2027-03-27T19:00:00Z';
  expect(plain(fr.span(start, '2027-03-27T21:30:00Z'))).toBe(
    'samedi 27 mars, 20 h – 22 h 30',
  );
  expect(plain(fr.span(start, '2027-03-28T18:00:00Z'))).toBe(
    'samedi 27 mars à 20 h – dimanche 28 mars à 20 h',
  );
});
