import {DAY_MS} from '@village/contract/time/days';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {importingVillage} from '../../test/imports';
import {useSite} from '../../test/site';

const site = useSite();

const list = (...rows) => ['Nom;Adresse;Tél;Horaires', ...rows].join('\n');
const FOURNIL = 'Fournil;4 rue de l’Église;02 61 91 00 11;7h-13h';
const GARAGE = 'Garage;ZA du Gué;;';

test('the same file changes nothing, even retyped in capitals', async () => {
  const village = await importingVillage(site);
  expect(await village.import(list(FOURNIL, GARAGE))).toEqual({
    created: 2,
    updated: 0,
    unchanged: 0,
    skipped: [],
    warnings: [],
  });
  const before = await village.entries();
  const retyped = list(GARAGE, "FOURNIL;4, RUE DE L'EGLISE;261910011;7H-13H");
  expect(await village.import(retyped)).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 2,
  });
  expect(await village.entries()).toEqual(before);
});

test('a newer file corrects and fills, but never blanks', async () => {
  const village = await importingVillage(site);
  await village.import(list(FOURNIL, GARAGE));
  const result = await village.import(
    list('Fournil;9 quai Neuf;;', 'Garage;ZA du Gué;02 61 91 00 12;'),
  );
  expect(result).toMatchObject({created: 0, updated: 2});
  expect(await village.named('Fournil')).toMatchObject({
    address: '9 quai Neuf',
    phone: '0261910011',
    hours: '7h-13h',
  });
  expect((await village.named('Garage')).phone).toBe('0261910012');
});

test('what was renamed, changed or cleared in the app stays so', async () => {
  const village = await importingVillage(site);
  await village.import(list(FOURNIL));
  const edits = {name: 'Chez Jo', phone: '0261910099', hours: null};
  await village.operator.patch(
    `entries/${(await village.named('Fournil')).id}`,
    edits,
  );
  await village.import(await village.export());

  const result = await village.import(
    list('Fournil;4 rue de l’Église;02 61 91 00 55;8h-12h'),
  );
  expect(result.warnings).toEqual([
    {
      row: 2,
      reason: 'What was entered in the app is kept: phone, opening hours.',
    },
  ]);
  expect(await village.entries()).toMatchObject([edits]);
});

test('whatever imports follow, the last edit made in the app holds', async () => {
  const phone = fc.constantFrom('0261910001', '0261910002', '0261910003');
  await fc.assert(
    fc.asyncProperty(
      fc.array(phone, {maxLength: 3}),
      phone,
      async (phones, first) => {
        const village = await importingVillage(site);
        await village.import(list(`Fournil;;${first};`));
        const {id} = await village.named('Fournil');
        await village.operator.patch(`entries/${id}`, {phone: '0261910099'});
        for (const next of [...phones, '0261910099', first]) {
          await village.import(list(`Fournil;;${next};`));
        }
        expect(await village.entries()).toMatchObject([{phone: '0261910099'}]);
      },
    ),
    {numRuns: 8},
  );
});

test('an entry made by hand is completed, not doubled', async () => {
  const village = await importingVillage(site);
  await village.entry({name: 'fournil', phone: '0261910099'});
  expect(await village.import(list(FOURNIL))).toMatchObject({updated: 1});
  expect(await village.entries()).toMatchObject([
    {name: 'fournil', phone: '0261910099', address: '4 rue de l’Église'},
  ]);
});

test('a namesake at another address, from another list, is a second entry', async () => {
  const village = await importingVillage(site);
  await village.import(list(FOURNIL));
  const {created, warnings} = await village.import(
    list('Fournil;9 quai Neuf;;'),
  );
  expect(created).toBe(1);
  expect(warnings[0].reason).toContain('already has this name');
});

test('two sources share an entry, and the older does not take it back', async () => {
  const village = await importingVillage(site);
  const osm = 'osm_id;name;type;phone\nnode/1;Fournil;bakery;0261910077';
  await village.import(osm);
  await village.import(list(FOURNIL));
  expect(await village.import(osm)).toMatchObject({unchanged: 1});
  await village.import(osm.replace('Fournil', 'Le Fournil'));
  expect(await village.entries()).toMatchObject([
    {name: 'Le Fournil', phone: '0261910011', credit: 'osm'},
  ]);
});

test('a deleted entry is never revived, even once purged', async () => {
  const village = await importingVillage(site);
  await village.import(list(FOURNIL));
  await village.entry({name: 'Garage', address: 'ZA du Gué'});
  const exported = await village.export();
  for (const {id} of await village.entries()) {
    await village.operator.delete(`entries/${id}`);
  }
  expect((await village.import(list(FOURNIL, GARAGE))).skipped).toHaveLength(2);

  site.travel(31 * DAY_MS);
  await site.runJob('purge deleted entries');
  for (const file of [list(FOURNIL, GARAGE), exported]) {
    expect((await village.import(file)).skipped[1].reason).toContain('deleted');
  }
  expect(await village.operator.items('managed-entries')).toEqual([]);
});

test('a club’s private details come only with the tick, and stay without it', async () => {
  const village = await importingVillage(site);
  const file =
    'Nom;Adresse;Tél;Mail;GPS\nLes Verts;2 rue Haute;06 39 98 00 21 / 02 61 91 00 21;a@example.org;47.73, 0.57';
  await village.import(file, {kind: 'association'});
  await village.import(file);
  await village.import(file, {kind: 'merchant'});
  expect(await village.entries()).toMatchObject([
    {address: '', phone: '0261910021', email: null, lat: null},
  ]);

  await village.import(file, {kind: 'association', withContacts: true});
  expect(await village.import(file)).toMatchObject({unchanged: 1});
  expect(await village.entries()).toMatchObject([
    {
      kind: 'association',
      address: '2 rue Haute',
      phone: '0639980021',
      email: 'a@example.org',
      lat: 47.73,
    },
  ]);
});

test('a later register flags the dissolved, and keeps namesakes apart', async () => {
  const village = await importingVillage(site);
  const register = (...rows) =>
    ['id;titre;objet_social1;adrs_codeinsee;position', ...rows].join('\n');
  await village.import(register('W721000001;LES VERTS;011075;72068;A'));
  const later = register(
    'W721000001;LES VERTS;011075;72068;D',
    'W721000002;LES VERTS;011075;72068;A',
  );
  expect(await village.import(later)).toMatchObject({created: 1, updated: 1});
  const flags = (await village.entries()).map(one => [one.rna, one.dissolved]);
  expect(flags.sort()).toEqual([
    ['W721000001', true],
    ['W721000002', false],
  ]);
});
