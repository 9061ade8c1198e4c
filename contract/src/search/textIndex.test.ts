import fc from 'fast-check';
import {expect, it} from 'vitest';
import {readQuery} from './query';
import {createIndex} from './textIndex';

const find = (titles, query) =>
  createIndex(titles, text => [{text, weight: 10}])
    .search(query)
    .map(hit => hit.item);

const letter = fc.constantFrom(...'abcdeilmnoprt');
const word = fc
  .string({unit: letter, minLength: 6, maxLength: 14})
  .filter(text => !readQuery(`${text} z`).optional.length);

it('finds a title from every start of its word, in any case', () => {
  fc.assert(
    fc.property(word, fc.nat(), (title, cut) => {
      const typed = title.slice(0, 1 + (cut % title.length)).toUpperCase();
      expect(find([title], typed)).toEqual([title]);
    }),
  );
});

it('forgives any one wrong, missing, extra or swapped letter', () => {
  const slips = [
    (head, tail, key) => head + key + tail.slice(1),
    (head, tail) => head + tail.slice(1),
    (head, tail, key) => head + key + tail,
    (head, tail) => head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
  ];
  fc.assert(
    fc.property(
      word,
      fc.nat(),
      letter,
      fc.constantFrom(...slips),
      (title, place, key, slip) => {
        const at = place % title.length;
        const typed = slip(title.slice(0, at), title.slice(at), key);
        expect(find([title], typed)).toEqual([title]);
      },
    ),
    {numRuns: 2000},
  );
});

it('finds nothing for a word that shares no letter with the texts', () => {
  const foreign = fc.string({unit: fc.constantFrom(...'kqvwz'), minLength: 1});
  fc.assert(
    fc.property(fc.array(word), foreign, (titles, typed) => {
      expect(find(titles, typed)).toEqual([]);
    }),
  );
});

it('gives each item at most once, best first, for any text', () => {
  const text = fc.string({unit: 'grapheme', maxLength: 60});
  fc.assert(
    fc.property(fc.uniqueArray(text), text, (titles, typed) => {
      const hits = createIndex(titles, title => [
        {text: title, weight: 10},
        {text: typed, weight: 2},
      ]).search(typed);
      const scores = hits.map(hit => hit.score);
      expect(new Set(hits.map(hit => hit.item)).size).toBe(hits.length);
      expect(scores).toEqual([...scores].sort((a, b) => b - a));
    }),
  );
});

it('needs every word of the query', () => {
  const titles = ['Vélo rouge', 'Vélo bleu', 'Table rouge'];
  expect(find(titles, 'un vélo rouge')).toEqual(['Vélo rouge']);
  expect(find(titles, '')).toEqual([]);
});
