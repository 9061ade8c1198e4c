import {strToU8, zipSync} from 'fflate';
import {expect, test} from 'vitest';

import {entriesIn, tableOf} from '../../../test/imports';
import {workbook} from '../../../test/workbook';

test('every sheet with a header is read, each with its own columns and kind', async () => {
  const file = workbook({
    Notice: [['À remplir avant le 15 janvier']],
    Commerces: [
      ['Nos commerces'],
      [],
      ['Enseigne', 'Tél.', 'Lat', 'Lon'],
      ['Fournil & Fils', 261910011, 47.73, 0.57],
    ],
    Associations: [
      ['Téléphone', 'Nom'],
      [639980021, 'Les Archers'],
    ],
  });
  expect(await entriesIn(file)).toEqual([
    expect.objectContaining({
      kind: 'merchant',
      name: 'Fournil & Fils',
      phone: '0261910011',
      lat: 47.73,
      lng: 0.57,
    }),
    {
      kind: 'association',
      name: 'Les Archers',
      category: 'other-association',
      trade: null,
    },
  ]);
  expect(await tableOf(file)).toMatchObject({
    rows: [{line: 4}, {line: 2}],
    unreadSheets: ['Notice'],
  });
});

test('a workbook that unpacks too far is refused, even if it hides its size', async () => {
  const file = workbook({Feuil1: ' '.repeat(61 * 1024 * 1024)});
  await expect(tableOf(file)).rejects.toThrow('too large once opened');

  const UNPACKED_SIZE_AT = 22;
  file.writeUInt32LE(100, file.lastIndexOf('PK\x03\x04') + UNPACKED_SIZE_AT);
  await expect(tableOf(file)).rejects.toThrow('too large once opened');
});

test('a cut workbook and another kind of archive are told apart', async () => {
  const whole = workbook({Feuil1: [['Nom'], ['Un']]});
  const cut = whole.subarray(0, whole.lastIndexOf('PK\x03\x04') + 80);
  await expect(tableOf(cut)).rejects.toThrow('damaged or incomplete');
  const openDocument = Buffer.from(zipSync({'content.xml': strToU8('<a/>')}));
  await expect(tableOf(openDocument)).rejects.toThrow('Save as');
});

test('a merged category holds for each of its rows, and a merged name is one entry', async () => {
  const rows = [
    ['Catégorie', 'Nom', 'Adresse'],
    ['Plombier', 'Ets Roux', '1 rue Haute'],
    ['', 'Ets Blanc', '2 rue Haute'],
    ['', '', 'Bâtiment B'],
  ];
  expect(
    await entriesIn(workbook({Liste: rows}, ['A2:A4', 'B3:B4'])),
  ).toMatchObject([
    {name: 'Ets Roux', category: 'plumber'},
    {name: 'Ets Blanc', category: 'plumber'},
  ]);
});
