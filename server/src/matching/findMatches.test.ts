import {describeReasons} from '@village/contract/lostfound/details';
import {shiftDay} from '@village/contract/time/days';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {findMatches} from './findMatches';
import {measure, readLabelledSet} from './labelled/labelledSet';
import {profileOf} from './profile';

function post(kind, title, {day = 0, distanceKm = 0, ...rest} = {}) {
  return {
    id: `${kind} ${title} ${distanceKm}`,
    kind,
    distanceKm,
    occurredOn: shiftDay('2027-01-04', day),
    profile: profileOf({
      kind,
      category: 'animal',
      title,
      description: '',
      place: '',
      ...rest,
    }),
  };
}

const tuning = readLabelledSet('tuning');
const heldOut = readLabelledSet('heldOut');

test.each([
  ['tuning', tuning],
  ['held-out', heldOut],
])('the %s set meets the targets', (_, reports) => {
  const {inTopThree, falselySuggested} = measure(reports);
  expect(inTopThree).toBeGreaterThanOrEqual(0.9);
  expect(falselySuggested).toBeLessThanOrEqual(0.1);
});

describe('in a tiny village', () => {
  test.each([
    ['Chat noir', 'Minou noir', 1],
    ['Chat noir', 'Chat roux', 0],
    ['Chat perdu', 'Chat noir', 1],
    ['Chat gris tigré', 'Chat roux tigré', 0],
    ['Chat noir et blanc', 'Chat roux et blanc', 0],
    ['Chatte noire', 'Chat noir, un mâle', 0],
    ['Chat noir sans collier', 'Chat noir avec collier', 0],
    ['Chat noir avec collier', 'Chat noir sans collier', 1],
    ['Chat noir non castré', 'Chatte noire', 0],
    ['Beagle', 'Caniche', 0],
  ])('lost "%s" and found "%s" give %i', (lost, found, count) => {
    expect(
      findMatches(post('lost', lost), [post('found', found, {day: 1})]),
    ).toHaveLength(count);
  });

  test('a match gives its reasons, and the nearer village comes first', () => {
    const far = post('found', 'Chat tigré', {day: 1, distanceKm: 9});
    const near = post('found', 'Chat tigré', {day: 1, distanceKm: 4});
    const matches = findMatches(post('lost', 'Chatte tigrée'), [far, near]);
    expect(matches.map(({report}) => report)).toEqual([near, far]);
    expect(describeReasons(matches[0].reasons, 'fr')).toBe(
      'Même robe · trouvé 1 jour après',
    );
    expect(describeReasons(matches[0].reasons, 'en')).toBe(
      'Same coat · found 1 day later',
    );
  });
});

describe('whatever the texts', () => {
  const animal = fc.constantFrom(
    ...tuning.filter(it => it.category === 'animal'),
  );
  const chip = fc.stringMatching(/^250\d{12}$/);
  const twins = ({title, description}, lost, found) =>
    findMatches(post('lost', title, {description, ...lost}), [
      post('found', title, {description, ...found}),
    ]);

  test('a pair looks the same from both sides', () => {
    const village = fc.subarray([...tuning, ...heldOut], {minLength: 20});
    fc.assert(
      fc.property(village, reports => {
        for (const one of reports) {
          for (const match of findMatches(one, reports)) {
            expect(findMatches(match.report, reports)).toContainEqual({
              ...match,
              report: one,
            });
          }
        }
      }),
      {numRuns: 15},
    );
  });

  test('an equal chip is certain, also when typed in the text, and stays out of the reasons', () => {
    fc.assert(
      fc.property(animal, animal, chip, (lost, found, number) => {
        const description = `Puce ${number.replace(/\d{3}/g, '$& ')}`;
        const other = post('found', found.title, {description, day: -30});
        expect(
          findMatches(post('lost', lost.title, {chip: number}), [other]),
        ).toEqual([
          {report: other, strength: 'certain', reasons: [{code: 'chip'}]},
        ]);
      }),
    );
  });

  test('different chips, another species or an earlier find rule out even identical texts', () => {
    const chips = fc.uniqueArray(chip, {minLength: 2, maxLength: 2});
    fc.assert(
      fc.property(
        animal,
        chips,
        fc.integer({min: -60, max: -4}),
        (text, [one, other], day) => {
          expect(twins(text, {}, {})).toHaveLength(1);
          expect(twins(text, {chip: one}, {chip: other})).toEqual([]);
          expect(twins(text, {subject: 'cat'}, {subject: 'dog'})).toEqual([]);
          expect(twins(text, {}, {day})).toEqual([]);
        },
      ),
    );
  });
});
