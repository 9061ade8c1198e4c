import fc from 'fast-check';
import {expect, it} from 'vitest';
import {CATEGORIES} from './categories';
import {categoryFromLabel, tradeFromLabel} from './categoryFromLabel';

it.each([
  ['Boulangerie', 'merchant', 'bakery', null],
  [' boulangeries ', 'merchant', 'bakery', null],
  ['bakery', 'merchant', 'bakery', null],
  ['BOULANGERIE ARTISANALE', 'merchant', 'bakery', 'Boulangerie artisanale'],
  ['Bar tabac', 'merchant', 'cafe', 'Bar tabac'],
  ['Coiffeur', 'merchant', 'hairdresser', 'Coiffeur'],
  ['Boucherie traiteur', 'merchant', 'butcher', 'Boucherie traiteur'],
  ['Magasin de vélos', 'merchant', 'bicycle', 'Magasin de vélos'],
  ['Auto école', 'merchant', 'driving-school', null],
  ['AMAP', 'merchant', 'farm', 'AMAP'],
  ['Divers', 'merchant', 'other', null],
  ['Divers', 'association', 'other-association', null],
  ['judo', 'association', 'martial-arts', 'Judo'],
  ['École de musique', 'association', 'music', 'École de musique'],
  ['Comité des fêtes', 'association', 'festivities', 'Comité des fêtes'],
])('reads "%s" for a %s', (text, kind, id, trade) => {
  expect(categoryFromLabel(text, kind)).toBe(id);
  expect(tradeFromLabel(text, id)).toBe(trade);
});

it.each(['', '  ', '=1+1', 'Zorglub', 'constructor', 'football'])(
  'knows no merchant category for "%s"',
  text => expect(categoryFromLabel(text, 'merchant')).toBeNull(),
);

it('reads back every id and label, in any case', () => {
  for (const {id, kind, label} of Object.values(CATEGORIES)) {
    for (const text of [id, label.fr, label.en, label.fr.toUpperCase()]) {
      expect(categoryFromLabel(text, kind), text).toBe(id);
      expect(tradeFromLabel(text, id), text).toBeNull();
    }
  }
});

it('never gives a category of the other kind', () => {
  const labels = Object.values(CATEGORIES).map(({label}) => label.fr);
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fc.constantFrom(...labels), fc.string())),
      fc.constantFrom('merchant', 'association'),
      (parts, kind) => {
        const id = categoryFromLabel(parts.join(' '), kind);
        expect(id === null || CATEGORIES[id].kind === kind).toBe(true);
      },
    ),
  );
});
