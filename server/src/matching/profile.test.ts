import fc from 'fast-check';
import {expect, test} from 'vitest';
import {profileOf} from './profile';

const report = (category, title, description = '') => ({
  kind: 'found' as const,
  category,
  title,
  description,
  place: '',
});

test.each([
  ['animal', 'Minou NOIR', 'cat', ['black']],
  ['animal', 'chattes grises tigrées', 'cat', ['grey', 'tabby']],
  ['animal', 'chein maron', 'dog', ['brown']],
  ['animal', 'Labrador sable collier rouge', 'dog', ['beige']],
  ['animal', 'Chat orange aux yeux verts', 'cat', ['ginger']],
  ['animal', 'Chatte écaille de tortue', 'cat', ['tortoiseshell']],
  [
    'animal',
    'En promenant mon chien noir, un lapin blanc',
    'rabbit',
    ['white'],
  ],
  ['animal', 'Rue du Chat noir, un beagle', 'dog', []],
  ['animal', 'Chat noir sans tache blanche', 'cat', ['black']],
  ['animal', 'Noisette, lapine grise', 'rabbit', ['grey']],
  ['animal', 'Black cat with white paws', 'cat', ['black']],
  ['animal', 'Chat noir devant le portail vert', 'cat', ['black']],
  ['animal', 'Persan crème au nez écrasé', 'cat', ['beige']],
  ['object', 'Dans la boîte à livres, un bonnet rouge', 'clothing', ['red']],
  ['object', 'Clé USB bleue', 'electronics', ['blue']],
  ['object', 'Porte-clés chat', 'keys', []],
  ['object', 'Carte grise', 'papers', []],
  ['object', 'telefone avec coque rose', 'phone', []],
  ['object', 'Sac noir contenant un portefeuille rouge', 'bag', ['black']],
  ['object', 'Porte-monnaie avec de l’argent', 'wallet', []],
  ['object', 'Collier en argent', 'jewellery', ['silver']],
  ['object', 'Trombone', null, []],
])('reads the %s in "%s"', (category, title, subject, colours) => {
  expect(profileOf(report(category, title))).toMatchObject({subject, colours});
});

test('the details that the author chose come before the text', () => {
  const chosen = {subject: 'dog' as const, colours: ['white' as const]};
  expect(
    profileOf({...report('animal', 'Chat noir'), ...chosen}),
  ).toMatchObject(chosen);
});

test('any text gives a profile that survives being stored as JSON', () => {
  const text = fc.oneof(
    fc.string({unit: 'grapheme'}),
    fc.constantFrom('constructor', '__proto__'),
  );
  fc.assert(
    fc.property(
      fc.constantFrom('animal', 'object'),
      text,
      text,
      (category, title, description) => {
        const profile = profileOf(report(category, title, description));
        expect(JSON.parse(JSON.stringify(profile))).toEqual(profile);
      },
    ),
  );
});
