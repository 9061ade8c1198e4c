import {expect, test} from 'vitest';

import {importingVillage} from '../../test/imports';
import {useSite} from '../../test/site';

const site = useSite();

const FIRST = 'Nom;Tél;Adresse\nFournil;0261910011;';
const SECOND =
  'Nom;Tél;Adresse\nFournil;0261910012;rue Haute\nGarage;;ZA du Gué';

test('undoing puts back what changed, and the file can be imported again', async () => {
  const village = await importingVillage(site);
  await village.import(FIRST);
  await village.import(SECOND);
  await village.import(SECOND);

  expect(await village.undo()).toEqual({removed: 1, restored: 1, kept: 0});
  expect(await village.guest.items('entries')).toMatchObject([
    {name: 'Fournil', phone: '0261910011', address: ''},
  ]);
  expect((await village.operator.get('last-import')).body.last).toBeNull();
  expect(await village.import(SECOND)).toMatchObject({created: 1, updated: 1});
});

test('undoing keeps later edits, and entries that have a publisher', async () => {
  const village = await importingVillage(site);
  await village.import(FIRST);
  await village.import(`${SECOND}\nSalon;;rue Basse`);
  site.travel(1000);
  const edit = async (name, changes) =>
    village.operator.patch(
      `entries/${(await village.named(name)).id}`,
      changes,
    );
  await edit('Fournil', {phone: '0261910099'});
  await edit('Garage', {description: 'Toutes marques'});
  await village.publisher(await village.named('Salon'));

  expect(await village.undo()).toEqual({removed: 0, restored: 1, kept: 3});
  expect(await village.named('Fournil')).toMatchObject({
    phone: '0261910099',
    address: '',
  });
  expect(await village.entries()).toHaveLength(3);
});

test('only the last import can be undone, once', async () => {
  const village = await importingVillage(site);
  await village.import(FIRST);
  const {last} = (await village.operator.get('last-import')).body;
  await village.import(SECOND);
  expect((await village.operator.post(`imports/${last.id}/undo`)).status).toBe(
    409,
  );
  expect(await village.entries()).toHaveLength(2);
});
