import {expect, test} from 'vitest';

import {findMatches} from './findMatches';
import {profileOf} from './profile';

const report = (kind, title) => ({
  id: kind,
  kind,
  occurredOn: '2027-03-01',
  profile: profileOf({
    kind,
    category: 'object',
    title,
    description: '',
    place: '',
  }),
});

test.each([
  [
    'Sac noir avec mon portefeuille rouge Lancel',
    'Portefeuille Lancel rouge',
    1,
  ],
  ['Sac noir avec mon portefeuille rouge', 'Portefeuille noir', 0],
  ['Sac noir avec mon portefeuille', 'Portefeuille', 0],
  ['Bonnet gris et gants rouges en laine', 'Moufles rouges tricotées', 1],
  ['Perdu à vélo mon téléphone noir', 'Smartphone noir', 1],
  ['Perdu à vélo mon téléphone noir', 'Vélo noir', 0],
])('“%s” and “%s” give %i match, from both sides', (lost, found, count) => {
  const pair = [report('lost', lost), report('found', found)];
  expect(pair.map(one => findMatches(one, pair).length)).toEqual([
    count,
    count,
  ]);
});
