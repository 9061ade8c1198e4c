import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {rulesArbitrary, wallTimeArbitrary} from '../../test/schedules';
import {isOpenAt, openState} from './openState';
import {readHours} from './readHours';
import {comingWeek} from './timetable';

const PARIS = {
  insee: '72068',
  clock: [
    [0, 60],
    [Date.parse('2027-03-28T01:00Z'), 120],
    [Date.parse('2027-10-31T01:00Z'), 60],
  ],
};

const shop = (hours, closure = null) => ({schedule: readHours(hours), closure});
const at = (instant, entry, village = PARIS) =>
  openState(entry, village, instant);
const time = (day, hour, minute = 0) => ({day, minutes: hour * 60 + minute});

describe('nights', () => {
  test.each([
    'Fr 18:00-02:00',
    'Fr 18:00-02:00; Sa off',
    'Fr 18:00-02:00; Sa 12:00-14:00',
  ])('%s is open on Saturday at 1:00', hours => {
    expect(at('2027-01-09T01:00+01:00', shop(hours))).toMatchObject({
      kind: 'open',
      closes: time('2027-01-09', 2),
    });
  });

  test('midnight is no closing when the next day carries on', () => {
    const entry = shop('Fr 20:00-24:00; Sa 00:00-05:00');
    expect(at('2027-01-08T23:50+01:00', entry)).toMatchObject({
      kind: 'open',
      closes: time('2027-01-09', 5),
    });
    expect(at('2027-01-08T23:50+01:00', shop('24/7')).closes).toBeNull();
  });

  test('the night on which clocks go forward ends by the clock', () => {
    expect(at('2027-03-28T03:45+02:00', shop('Sa 22:00-04:00'))).toMatchObject({
      kind: 'closesSoon',
      changesAt: '2027-03-28T02:00:00.000Z',
    });
  });
});

describe('a day with a lunch break', () => {
  const entry = shop('Du mardi au samedi 9h-12h et 14h-19h');

  test.each([
    ['09:00', {kind: 'open', closes: time('2027-01-09', 12)}],
    ['11:29', {kind: 'open', changesAt: '2027-01-09T10:30:00.000Z'}],
    ['11:30', {kind: 'closesSoon'}],
    ['12:00', {kind: 'closed'}],
    ['12:30', {kind: 'closed', opens: time('2027-01-09', 14)}],
    ['19:00', {kind: 'closed', opens: time('2027-01-12', 9)}],
  ])('on Saturday at %s', (clock, state) => {
    expect(at(`2027-01-09T${clock}+01:00`, entry)).toMatchObject(state);
  });

  test('the village’s clock decides, not a phone’s in New York', () => {
    expect(at('2027-01-09T15:00-05:00', entry).kind).toBe('closed');
    expect(at('2027-01-09T04:00-05:00', entry).kind).toBe('open');
  });
});

describe('public holidays', () => {
  test.each([
    'Mo-Sa 09:00-19:00; PH off',
    'Lun-sam 9h-19h, fermé les jours fériés',
  ])('%s is closed on 14 July', hours => {
    expect(at('2027-07-14T10:00+02:00', shop(hours))).toMatchObject({
      kind: 'closed',
      mayDiffer: false,
      opens: time('2027-07-15', 9),
    });
  });

  test.each([
    ['Mo-Sa 09:00-19:00', true],
    ['Mo-Sa 09:00-19:00; Dec 25 off', true],
    ['PH off; Mo-Sa 09:00-19:00', true],
    ['Mo-Sa,PH 09:00-19:00', false],
    ['Mo-Sa 09:00-19:00; Jul 14 09:00-12:00', false],
  ])('%s may differ on 14 July: %s', (hours, mayDiffer) => {
    expect(at('2027-07-14T10:00+02:00', shop(hours))).toMatchObject({
      kind: 'open',
      mayDiffer,
    });
  });
});

test('a season’s hours hold in it, and nothing is claimed outside', () => {
  const entry = shop('Jul-Aug: Tu-Su 12:00-22:00');
  expect(at('2027-08-31T13:00+02:00', entry).kind).toBe('open');
  expect(at('2027-08-30T13:00+02:00', entry).kind).toBe('closed');
  expect(at('2027-08-31T23:00+02:00', entry).opens).toBeNull();
  expect(at('2027-09-01T13:00+02:00', entry).kind).toBe('unknown');
});

test('after a closed season, the next opening is months away', () => {
  const entry = shop('Tous les jours 10h-18h. Fermé de novembre à mars');
  expect(at('2027-01-06T12:00+01:00', entry).opens).toMatchObject(
    time('2027-04-01', 10),
  );
});

test('hours by appointment are never called open', () => {
  const entry = shop('Du lundi au vendredi 9h-19h sur rendez-vous');
  expect(at('2027-01-06T10:00+01:00', entry).kind).toBe('appointment');
  expect(isOpenAt(PARIS, '2027-01-06T10:00+01:00')(entry)).toBe(false);
  expect(at('2027-01-06T20:00+01:00', entry)).toMatchObject({
    kind: 'closed',
    opens: {...time('2027-01-07', 9), byAppointment: true},
  });
});

describe('a closure', () => {
  const closure = {from: '2027-01-07', until: '2027-01-08'};
  const entry = shop('09:00-19:00', closure);

  test('is passed over, holds on its last day and ends by itself', () => {
    expect(at('2027-01-06T20:00+01:00', entry).opens).toMatchObject(
      time('2027-01-09', 9),
    );
    expect(at('2027-01-08T10:00+01:00', entry)).toMatchObject({
      kind: 'away',
      until: '2027-01-08',
    });
    expect(at('2027-01-09T10:00+01:00', entry).kind).toBe('open');
    expect(
      comingWeek(entry, '72068', '2027-01-06').map(day => day.open.length),
    ).toEqual([1, 0, 0, 1, 1, 1, 1]);
  });

  test('shows even when the hours are not understood', () => {
    const unread = shop('selon la météo', closure);
    expect(at('2027-01-07T10:00+01:00', unread).kind).toBe('away');
    expect(at('2027-01-09T10:00+01:00', unread).kind).toBe('unknown');
  });
});

test('the filter, the state and its next change agree', () => {
  const village = {clock: [[0, 0]], insee: '67001'};
  fc.assert(
    fc.property(
      rulesArbitrary({nights: true}),
      wallTimeArbitrary,
      (rules, wall) => {
        const entry = {schedule: {rules}, closure: null};
        const now = Date.parse(`${wall}Z`);
        const state = at(now, entry, village);
        const isOpen = moment => isOpenAt(village, moment)(entry);
        const instantOf = ({day, minutes}) =>
          Date.parse(day) + minutes * 60_000;
        const changes = Date.parse(state.changesAt);

        expect(isOpen(now)).toBe(['open', 'closesSoon'].includes(state.kind));
        expect(changes).toBeGreaterThan(now);
        expect(at(changes - 1, entry, village)).toEqual(state);
        const turn = state.closes ?? state.opens;
        if (turn) {
          expect(isOpen(instantOf(turn) - 1)).toBe(isOpen(now));
          expect(isOpen(instantOf(turn))).toBe(!isOpen(now));
        }
      },
    ),
    {numRuns: 500},
  );
});
