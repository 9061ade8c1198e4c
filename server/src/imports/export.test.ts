import {CATEGORIES} from '@village/contract/directory/categories';
import fc from 'fast-check';
import Papa from 'papaparse';
import {expect, test} from 'vitest';

import {importingVillage} from '../../test/imports';
import {useSite} from '../../test/site';
import {writeVillage} from '../db/write';
import {newEntryRow} from '../entries/rows';
import {insertEntries} from '../entries/store';

const site = useSite();

async function villageWith(entries) {
  const village = await importingVillage(site);
  const rows = entries.map(entry => newEntryRow(village.slug, entry));
  await writeVillage(site.db, village.slug, trx =>
    insertEntries(trx, village.slug, rows),
  );
  return village;
}

const contentOf = async village =>
  (await village.entries())
    .map(entry => JSON.stringify({...entry, id: 0, village: 0, updatedAt: 0}))
    .sort()
    .map(json => JSON.parse(json));

async function expectRoundTrip(entries) {
  const village = await villageWith(entries);
  const file = await village.export();
  expect(await village.import(file)).toEqual({
    created: 0,
    updated: 0,
    unchanged: entries.length,
    skipped: [],
    warnings: [],
  });
  const other = await importingVillage(site);
  await other.import(file, {withContacts: true});
  expect(await contentOf(other)).toEqual(await contentOf(village));
}

test('an export suits French Excel, and none of its cells is a formula', async () => {
  const village = await villageWith([
    {
      kind: 'merchant',
      category: 'bakery',
      name: '=1+1',
      description: '@x;"y"\n-z',
      phone: '+262261910001',
      lat: 47.5,
      lng: -1.25,
    },
  ]);
  const text = (await village.export()).toString();
  expect(text).toMatch(/^\ufeffNom;.*\r\n/);
  expect(
    Papa.parse(text, {header: true, delimiter: ';'}).data[0],
  ).toMatchObject({
    Nom: "'=1+1",
    Description: `'@x;"y"\n-z`,
    Téléphone: "'+262 261 91 00 01",
    Longitude: '-1,25',
  });
});

test('every category comes back as itself', () =>
  expectRoundTrip(
    Object.values(CATEGORIES).map(({id, kind}) => ({
      kind,
      category: id,
      name: 'Pharmacie du foot',
    })),
  ));

test('any directory imports back unchanged, here or into an empty village', async () => {
  const piece = fc.constantFrom(
    '=',
    '+',
    '-',
    '@',
    "'",
    '"',
    ';',
    ',',
    'é',
    'Œ',
    '1',
    'a b',
  );
  const text = fc
    .array(piece, {maxLength: 4})
    .map(pieces => `${pieces.join('')}z`);
  const entry = fc.record({
    kind: fc.constant('association'),
    category: fc.constantFrom('music', 'other-association'),
    name: fc.oneof(text, fc.constantFrom('Total', 'None', 'Nom')),
    trade: fc.option(text),
    address: text,
    description: fc.tuple(text, text).map(lines => lines.join('\n')),
    phone: fc.constantFrom(null, '15', '116117', '0639980001', '+262261910001'),
    email: fc.constantFrom(null, 'a@example.org'),
    website: fc.constantFrom(null, 'https://example.org/a;b?c=1,2'),
    socialLinks: fc.subarray(['https://example.org/a', 'https://example.org']),
    hours: fc.constantFrom(
      null,
      'Mo-Fr 09:00-12:00; PH off',
      'Lundi 9h-12h\nMardi 9h-12h',
    ),
    yearlyFee: fc.constantFrom('', '15', '15 €'),
    active: fc.boolean(),
    credit: fc.constantFrom(null, 'osm', 'rna'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(entry, {minLength: 1, maxLength: 8}),
      expectRoundTrip,
    ),
    {numRuns: 20},
  );
});
