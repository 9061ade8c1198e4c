import {expect, test} from 'vitest';

import {entriesIn} from '../../../test/imports';

const entriesOf = (...lines) => entriesIn(lines.join('\n'));

test('a header may take two rows', async () => {
  const [entry, ...others] = await entriesOf(
    'Nom;Coordonnées;;Lundi;',
    ';Adresse;Téléphone;Matin;Après-midi',
    'Ets Roux;1 rue Haute;02 61 91 00 11;9h-12h;14h-18h',
  );
  expect(others).toEqual([]);
  expect(entry).toMatchObject({address: '1 rue Haute', phone: '0261910011'});
  expect(entry.hours).toMatch(/9h-12h.*14h-18h/);
});

test('a section’s heading is no entry, and gives a category to those that lack one', async () => {
  expect(
    await entriesOf(
      'Nom;Adresse;Téléphone',
      'Plombiers;;',
      'Ets Roux;1 rue Haute;02 61 91 00 11',
      'Chez Paul;;',
      'Boucherie Blanc;2 rue Haute;',
    ),
  ).toMatchObject([
    {name: 'Ets Roux', category: 'plumber'},
    {name: 'Chez Paul'},
    {name: 'Boucherie Blanc', category: 'butcher'},
  ]);
});

test('the cells tell what a vague header holds', async () => {
  expect(
    await entriesOf(
      'Quel est le nom de votre entreprise ?;Coordonnées;Contact',
      'Ets Roux;1 rue Haute;M. Roux 02 61 91 00 11 - roux@example.org',
    ),
  ).toMatchObject([
    {address: '1 rue Haute', phone: '0261910011', email: 'roux@example.org'},
  ]);
});
