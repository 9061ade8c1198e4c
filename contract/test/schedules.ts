import fc from 'fast-check';

import {joinSpans} from '../src/hours/spans';
import {shiftDay} from '../src/time/days';

const sorted = numbers => [...numbers].sort((a, b) => a - b);

/** On the half hour, from 5:00. With `nights`, the last may end after midnight. */
export const spansArbitrary = ({nights = false} = {}) =>
  fc
    .uniqueArray(fc.integer({min: 10, max: nights ? 56 : 48}), {
      minLength: 2,
      maxLength: 6,
    })
    .map(halves => sorted(halves).map(half => half * 30))
    .map(times =>
      times.flatMap((from, at) =>
        at % 2 === 0 && times[at + 1] && from < 1440
          ? [[from, times[at + 1]]]
          : [],
      ),
    )
    .filter(spans => spans.length > 0)
    .map(joinSpans);

const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1});
const monthDay = fc
  .tuple(fc.integer({min: 1, max: 12}), fc.integer({min: 1, max: 28}))
  .map(([month, day]) => month * 100 + day);

export const seasonArbitrary = fc
  .tuple(monthDay, monthDay)
  .filter(([from, to]) => Math.abs(from - to) > 50);

const selector = fc.oneof(
  {weight: 4, arbitrary: fc.record({weekdays})},
  fc.record({weekdays, dates: seasonArbitrary.map(range => [range])}),
  fc.record({dates: monthDay.map(date => [[date, date]])}),
  fc.record({holiday: fc.constant(true)}),
  fc.record({easter: fc.constantFrom(-2, 0, 1, 39)}),
  fc.record({
    weekdays: fc.nat(6).map(day => [day]),
    nth: fc.subarray([1, 2, 3, -1], {minLength: 1}),
  }),
  fc.record({
    weekdays,
    weeks: fc.constantFrom([[1, 53, 2]], [[2, 52, 2]], [[10, 20, 1]]),
  }),
);

export function rulesArbitrary(options = {}) {
  const on = selector.map(one => [one]);
  const open = fc.record({
    on,
    state: fc.constant('open'),
    spans: spansArbitrary(options),
  });
  const later = fc.oneof(
    open,
    open.map(rule => ({...rule, adds: true})),
    on.map(days => ({on: days, state: 'closed', spans: []})),
  );
  return fc
    .tuple(open, fc.array(later, {maxLength: 4}))
    .map(([first, rest]) => [first, ...rest]);
}

/** `YYYY-MM-DDTHH:MM` in 2027 or 2028. */
export const wallTimeArbitrary = fc
  .tuple(fc.nat(730), fc.nat(23), fc.constantFrom('00', '29', '30', '59'))
  .map(
    ([day, hour, minute]) =>
      `${shiftDay('2027-01-01', day)}T${String(hour).padStart(2, '0')}:${minute}`,
  );
