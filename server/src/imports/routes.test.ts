import {DAY_MS} from '@village/contract/time/days';
import {expect, test} from 'vitest';

import {importingVillage} from '../../test/imports';
import {useSite} from '../../test/site';

const site = useSite();

const FILE =
  'Nom;Joindre;INSEE\nFournil;261910011;72068\nGarage;;72068\nLoin;;48061';

test('an uploaded file is previewed under any mapping, then applied without its unticked rows', async () => {
  const {operator, guest} = await site.village();
  const {status, body: draft} = await operator.upload(
    'imports',
    FILE,
    'ma%20liste.csv',
  );
  expect(status).toBe(201);
  expect(draft).toMatchObject({
    fileName: 'ma liste.csv',
    elsewhere: 1,
    columns: [
      {header: 'Nom', field: 'name', samples: ['Fournil', 'Garage']},
      {header: 'Joindre', field: null},
    ],
  });

  const mapping = ['name', 'phone'];
  const preview = await operator.post(`imports/${draft.id}/preview`, {mapping});
  expect(preview.body.rows).toMatchObject([
    {index: 0, row: 2, action: 'create', phone: '0261910011'},
    {index: 1, row: 3, action: 'create'},
  ]);
  expect(await guest.items('entries')).toEqual([]);

  const order = {mapping, unticked: [1]};
  const result = await operator.call(
    'POST',
    `imports/${draft.id}/apply`,
    order,
    {'accept-language': 'fr'},
  );
  expect(result.body.skipped).toEqual([{row: 3, reason: 'Ligne décochée.'}]);
  expect(await guest.items('entries')).toMatchObject([
    {name: 'Fournil', phone: '0261910011'},
  ]);
});

test('an unreadable file is a 422, and one over 50 MB a 413', async () => {
  const {operator} = await site.village();
  expect(await operator.upload('imports', '%PDF-1.7', 'a.csv')).toMatchObject({
    status: 422,
    body: {message: expect.stringContaining('not a CSV')},
  });
  const heavy = Buffer.alloc(50 * 1024 * 1024 + 1, 'a');
  expect((await operator.upload('imports', heavy, 'a.csv')).status).toBe(413);
});

test('a draft belongs to its village’s operators, for a day', async () => {
  const village = await importingVillage(site);
  const other = await site.village();
  const path = `imports/${await village.draft(FILE)}`;
  expect((await other.operator.post(`${path}/apply`)).status).toBe(404);
  expect((await other.operator.in(village).get(path)).status).toBe(403);
  expect((await (await village.resident()).get('export')).status).toBe(403);
  expect((await village.operator.get(path)).status).toBe(200);

  site.travel(DAY_MS + 1000);
  await site.runJob('purge import drafts');
  expect((await village.operator.get(path)).status).toBe(404);
});

test('a file that would overfill the village changes nothing', async () => {
  const village = await importingVillage(site);
  await village.import('Nom;Tél\nFournil;');
  const rows = Array.from({length: 5000}, (_, n) => `Atelier ${n};`);
  const id = await village.draft(
    ['Nom;Tél', 'Fournil;0261910011', ...rows].join('\n'),
  );
  const reply = await village.operator.post(`imports/${id}/apply`);
  expect(reply).toMatchObject({status: 409, body: {code: 'directory_full'}});
  expect(await village.entries()).toMatchObject([{phone: null}]);
});

test('a file applied twice at once is imported once', async () => {
  const village = await importingVillage(site);
  const path = `imports/${await village.draft(FILE)}/apply`;
  const replies = await Promise.all([
    village.operator.post(path),
    village.operator.post(path),
  ]);
  expect(replies.map(({body}) => body.created).sort()).toEqual([0, 2]);
  expect(await village.entries()).toHaveLength(2);
});
