import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {expect, test} from 'vitest';

import {entriesIn, stepsOf, tableOf} from '../../../test/imports';
import {FileFault} from './faults';

const HEADER = ['Nom', 'Activité', 'Adresse', 'Téléphone'];
const ROWS = [
  [
    'Aux Délices d’Hélène',
    'Boulangerie',
    '4, rue de l’Église',
    '02 61 91 00 11',
  ],
  ['Le Bœuf "Gras"', 'Boucherie', 'Les Prés; bât. B', '02 61 91 00 12'],
  ['Électricité générale de la Vallée', 'Électricien', '', ''],
];

test('a list gives the same entries however it was saved', async () => {
  const clean = await entriesIn(Papa.unparse([HEADER, ...ROWS]));
  expect(clean.map(entry => entry.name)).toEqual(ROWS.map(([name]) => name));
  const saving = fc.record({
    delimiter: fc.constantFrom(';', ',', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    encoding: fc.constantFrom('utf8', 'windows-1252', 'utf16'),
    titles: fc.subarray([
      ['sep=;'],
      ['Commerces, artisans, services'],
      [],
      ['Mairie', '', '', '2027'],
    ]),
    typed: fc.constantFrom(
      text => text.toUpperCase(),
      text => ` ${text.toLowerCase()} : `,
    ),
    order: fc.shuffledSubarray([0, 1, 2, 3], {minLength: 4}),
    between: fc.constantFrom([], [[]], [['', '', '', '']]),
  });
  await fc.assert(
    fc.asyncProperty(
      saving,
      async ({titles, typed, order, between, encoding, ...dialect}) => {
        const lines = [HEADER.map(typed), ...ROWS].flatMap(cells => [
          order.map(index => cells[index]),
          ...between,
        ]);
        const text = [...titles, ...lines]
          .map(cells => Papa.unparse([cells], dialect))
          .join(dialect.newline);
        expect(await entriesIn(iconv.encode(text, encoding))).toEqual(clean);
      },
    ),
  );
});

test('any text is either read or refused with a reason', async () => {
  const piece = fc.oneof(
    fc.constantFrom(
      'Nom',
      'Tél',
      'lat',
      'gps',
      'Lundi',
      ';',
      ';',
      '\n',
      '"',
      '{',
      '47,5',
    ),
    fc.string({unit: 'binary', maxLength: 4}),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece, {maxLength: 40}), async pieces => {
      const outcome = await stepsOf(`Nom;${pieces.join('')}`).catch(
        error => error,
      );
      expect(
        Array.isArray(outcome) ||
          outcome instanceof FileFault ||
          outcome.status === 422,
      ).toBe(true);
    }),
  );
});

test('rows are numbered as a spreadsheet shows them, and page furniture is no entry', async () => {
  const file =
    'Liste\n\nNom;Adresse\nUn;"1 rue\nHaute"\nNOM;ADRESSE\nDeux;\nTotal;\n';
  expect((await tableOf(file)).rows.map(row => row.line)).toEqual([4, 6, 7]);
  expect(await entriesIn(file)).toMatchObject([
    {name: 'Un', address: '1 rue, Haute'},
    {name: 'Deux'},
  ]);
});

test('a filling station called Total is not a total', async () => {
  expect(await entriesIn('Nom;Activité\nTotal;Station-service')).toHaveLength(
    1,
  );
});

test('a row wider than the header is kept with a warning', async () => {
  const [step] = await stepsOf('Nom,Adresse\nUn,3,rue Haute');
  expect(step.action).toBe('create');
  expect(step.warnings[0].en).toContain('more cells than the header');
});

test.each([
  ['1001', '01001'],
  ['2a004', '2A004'],
  ['72 068', '72068'],
  ['13204', '13055'],
])('the INSEE code %s belongs to %s', async (code, insee) => {
  const table = await tableOf(`Nom;Code INSEE\nIci;${code}\nLà;48061`, {
    commune: {insee},
  });
  expect(table).toMatchObject({rows: [{cells: ['Ici']}], elsewhere: 1});
});

test.each([
  ['', 'no row'],
  ['Nom;Adresse\n', 'no row'],
  [
    'Nom;Adresse\nUn;rue A\n"Deux;rue B\nTrois;rue C',
    'Row 3: a quotation mark',
  ],
  ['Nom;INSEE\nUn;48061', 'INSEE code of Valmoulin (72068)'],
  [
    'Prix;Adresse;Tél\n3;rue A;',
    'No column gives the entries’ names (columns: Prix, Adresse)',
  ],
  ['<!doctype html><table>', 'not a CSV'],
  [Buffer.from('d0cf11e0a1b11ae1000000000000', 'hex'), 'not a CSV'],
  ['{"type": "FeatureCollection", "features": [', 'damaged or incomplete'],
  ['{"shops": 3}', 'no “features”'],
  [`Nom\n${'a\n'.repeat(20_001)}`, 'over 20000 rows'],
  [`Nom${';a'.repeat(200)}\nUn`, 'over 200 columns'],
])('file %# is refused, naming the cause', async (file, cause) => {
  await expect(stepsOf(file)).rejects.toThrow(cause);
});
