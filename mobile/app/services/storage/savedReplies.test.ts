import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import {
  dropPersonalReplies,
  loadReply,
  MAX_LENGTH,
  MAX_REPLIES,
  saveReply,
} from './savedReplies';
import {splitText} from './splitText';

const reply = (body, facts = {}) => ({
  body,
  etag: 'W/"1"',
  savedAt: 1,
  personal: false,
  ...facts,
});
const numbersFirst = url => (url === '/numbers' ? 1 : 0);
const save = (url, body, facts?) =>
  saveReply(url, reply(body, facts), numbersFirst);
const share = fraction => 'x'.repeat(MAX_LENGTH * fraction);
const has = async url => (await loadReply(url)) !== undefined;

beforeEach(() => AsyncStorage.clear());

test('a list over 2 MB is stored in smaller values and read back whole', async () => {
  const body = {items: Array(6000).fill('Bœuf € 🥖 '.repeat(40))};
  await save('/entries', body);

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const sizes = stored.map(([, value]) => Buffer.byteLength(value));
  expect(sizes.reduce((a, b) => a + b)).toBeGreaterThan(3_000_000);
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
  expect(await loadReply('/entries')).toEqual(reply(body));
});

test('a shorter reply leaves no part of the longer one behind', async () => {
  await save('/entries', share(0.2));
  await save('/entries', 'short');
  expect(await AsyncStorage.getAllKeys()).toHaveLength(2);
});

test('the least recently used goes first, and the numbers stay', async () => {
  await save('/numbers', share(0.1), {savedAt: 1});
  await save('/recent', share(0.4), {savedAt: 3});
  await save('/old', share(0.4), {savedAt: 2});
  await save('/new', share(0.4), {savedAt: 4});

  const kept = ['/numbers', '/recent', '/old', '/new'].map(has);
  expect(await Promise.all(kept)).toEqual([true, true, false, true]);
});

test('a reply too large to keep displaces nothing', async () => {
  await save('/numbers', share(0.1));
  await save('/events', 'some');
  await save('/huge', share(0.95));

  const kept = ['/numbers', '/events', '/huge'].map(has);
  expect(await Promise.all(kept)).toEqual([true, true, false]);
});

test('the number of replies is bounded too', async () => {
  for (let n = 0; n <= MAX_REPLIES; n++) {
    await save(`/entries/${n}`, n, {savedAt: n});
  }
  expect(await has('/entries/0')).toBe(false);
  expect(await has('/entries/1')).toBe(true);
});

test('a full device gives up other replies for the numbers', async () => {
  await save('/events', 'some');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk is full'));
  await save('/numbers', ['15']);

  expect((await loadReply('/numbers')).body).toEqual(['15']);
  expect(await has('/events')).toBe(false);
});

test('a reply with a part missing reads as not saved', async () => {
  await save('/entries', {text: share(0.1)});
  await AsyncStorage.removeItem('v1/part/1/entries');
  expect(await has('/entries')).toBe(false);
});

test('only personal replies leave with the account', async () => {
  await save('/me/conversations', [], {personal: true});
  await save('/numbers', []);
  await dropPersonalReplies();

  expect(await has('/me/conversations')).toBe(false);
  expect(await has('/numbers')).toBe(true);
});

test('splitting keeps every character whole and in order', () => {
  const texts = fc.string({unit: 'grapheme'});
  fc.assert(
    fc.property(texts, fc.integer({min: 2, max: 9}), (text, size) => {
      const parts = splitText(text, size);
      const throughUtf8 = parts.map(part => Buffer.from(part).toString());
      expect(throughUtf8.join('')).toBe(text);
      expect(parts.every(part => part.length <= size)).toBe(true);
    }),
  );
});
