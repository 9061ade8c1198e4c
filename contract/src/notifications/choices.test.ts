import fc from 'fast-check';
import {expect, test} from 'vitest';

import {
  activeTopics,
  followedSlugs,
  joinAccount,
  switchTopics,
  switchVillage,
} from './choices';
import {isTopic, TOPIC_KINDS} from './topics';

const fresh = {home: 'home', chosen: [], muted: []};
const topic = fc
  .tuple(
    fc.constantFrom('home', 'next-door'),
    fc.constantFrom(...TOPIC_KINDS, 'entry:judo'),
  )
  .map(parts => parts.join(':'));
const switches = fc.array(fc.tuple(topic, fc.boolean()));
const after = changes =>
  changes.reduce((held, [each, on]) => switchTopics(held, [each], on), fresh);
const topicsOf = choices => new Set(activeTopics(choices));

test('the defaults are the home village’s, whichever it is', () => {
  expect(activeTopics(fresh)).toEqual(['home:alerts', 'home:lostfound']);
  expect(activeTopics({...fresh, home: null})).toEqual([]);
});

test('each topic is as it was last switched', () => {
  fc.assert(
    fc.property(switches, changes => {
      const expected = topicsOf(fresh);
      for (const [each, on] of changes) {
        expected[on ? 'add' : 'delete'](each);
      }
      expect(topicsOf(after(changes))).toEqual(expected);
      expect([...expected].every(isTopic)).toBe(true);
    }),
  );
});

test('a new device gets the account’s topics, with those it switched off', () => {
  fc.assert(
    fc.property(switches, changes => {
      const account = activeTopics(after([...changes, ['home:deals', true]]));
      expect(topicsOf(joinAccount(fresh, account))).toEqual(new Set(account));
    }),
  );
});

test('a new account changes nothing of what the guest chose', () => {
  fc.assert(
    fc.property(switches, changes => {
      const guest = after(changes);
      expect(topicsOf(joinAccount(guest, []))).toEqual(topicsOf(guest));
    }),
  );
});

test('an account from another village keeps this one’s defaults', () => {
  const joined = joinAccount(fresh, ['far:alerts', 'far:lostfound']);
  expect(activeTopics(joined)).toContain('home:alerts');
  expect(followedSlugs(joined)).toEqual(['far']);
  expect(switchVillage(joined, 'far', false)).toEqual(fresh);
});

test('following a village brings its alerts and events; following its club does not', () => {
  expect(switchVillage(fresh, 'next-door', true).chosen).toEqual([
    'next-door:alerts',
    'next-door:events',
  ]);
  expect(followedSlugs(after([['next-door:entry:judo', true]]))).toEqual([]);
});

test.each(['events', '@marie', 'home:entry:', 'home:alerts:x', 'Home:deals'])(
  '%s is not a topic',
  text => expect(isTopic(text)).toBe(false),
);
