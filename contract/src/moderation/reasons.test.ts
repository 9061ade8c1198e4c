import fc from 'fast-check';
import {expect, it} from 'vitest';

import {describeReason, LISTED_REASONS, tally} from './reasons';

it('tallies each reason once, the most given first', () => {
  const reason = fc.constantFrom(...LISTED_REASONS, 'Autre chose');
  fc.assert(
    fc.property(fc.array(reason), reasons => {
      const counts = tally(reasons).map(one => one.count);
      expect(counts).toEqual([...counts].sort((a, b) => b - a));
      expect(counts).toHaveLength(new Set(reasons).size);
      for (const one of tally(reasons)) {
        expect(one.count).toBe(
          reasons.filter(given => given === one.reason).length,
        );
      }
    }),
  );
});

it('translates a listed reason and keeps anything else as typed', () => {
  expect(describeReason('false', 'fr')).toBe('Information fausse');
  expect(describeReason('constructor', 'fr')).toBe('constructor');
});
