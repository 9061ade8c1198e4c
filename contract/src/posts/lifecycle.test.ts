import fc from 'fast-check';
import {expect, test} from 'vitest';

import {DAY_MS} from '../time/days';
import {canRenew, stateOf} from './lifecycle';

const END = Date.parse('2027-03-01T10:00:00Z');
const expiresAt = new Date(END).toISOString();
const around = (edge: number) =>
  fc.oneof(fc.integer({min: -2, max: 2}), fc.integer()).map(ms => edge + ms);

test('a saved post expires by the clock, unless it was hidden or resolved', () => {
  fc.assert(
    fc.property(around(END), now => {
      for (const status of ['open', 'active']) {
        expect(stateOf({status, expiresAt}, now)).toBe(
          now < END ? 'current' : 'expired',
        );
      }
      for (const status of ['hidden', 'resolved', 'expired']) {
        expect(stateOf({status, expiresAt}, now)).toBe(status);
      }
    }),
  );
});

test('an unresolved post can be renewed from its last 7 days on', () => {
  const opening = END - 7 * DAY_MS;
  fc.assert(
    fc.property(around(opening), now => {
      expect(canRenew({expiresAt}, now)).toBe(now >= opening);
      expect(canRenew({expiresAt, resolvedAt: expiresAt}, now)).toBe(false);
    }),
  );
});
