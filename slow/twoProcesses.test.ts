import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';

import {expect, onTestFinished, test} from 'vitest';

import {openDatabase} from '../server/src/db/open';
import {now} from '../server/src/db/values';
import {readSettings} from '../server/src/settings';
import {createVillage} from '../server/src/villages/store';
import {aLostCat} from '../server/test/posts';
import {entryNames, outcomeOf, ownPostgres, serving} from './support/servers';
import {registeredDevice} from './support/stream';

const VILLAGES = 1000;
const PATIENCE = {timeout: 15_000};

/** Two servers with a data folder each, started at once on one empty database. */
async function cluster() {
  const settings = {DATABASE_URL: (await ownPostgres()).url};
  const startTwo = () => Promise.all([serving(settings), serving(settings)]);
  const nodes = await startTwo();
  const db = await openDatabase(readSettings(settings));
  onTestFinished(() => db.destroy());
  const slugs = Array.from({length: VILLAGES - 1}, (_, n) => `commune-${n}`);
  await db.transaction().execute(async trx => {
    for (const [n, slug] of slugs.entries()) {
      await createVillage(trx, {
        slug,
        name: slug,
        insee: '72068',
        lat: 44 + n / 200,
        lng: 1,
      });
    }
  });
  const village = await nodes[0].api.addVillage();
  const either = turn => nodes[turn % 2].api;
  const atOnce = (count, call) =>
    Promise.all(
      Array.from({length: count}, (_, turn) =>
        outcomeOf(call(either(turn), turn)),
      ),
    );
  return {
    nodes,
    startTwo,
    db,
    slugs,
    village,
    params: {slug: village.slug},
    either,
    atOnce,
  };
}

const accepted = outcomes => outcomes.filter(each => each === 'ok').length;

test('no cache is stale, in any of 1,000 villages', async () => {
  const {nodes, db, slugs, village, either} = await cluster();
  const {operator} = village;
  await db
    .insertInto('operators')
    .values(
      slugs.map(slug => ({
        userId: operator.user.id,
        village: slug,
        createdAt: now(),
      })),
    )
    .execute();
  const visit = async (slug, turn) => {
    const [writer, reader] = [either(turn), either(turn + 1)];
    expect(await entryNames(reader, {slug})).toEqual([]);
    await writer.addEntry({slug, operator}, {name: `Café de ${slug}`});
    expect(await entryNames(reader, {slug})).toEqual([`Café de ${slug}`]);
  };
  for (let first = 0; first < slugs.length; first += 10) {
    await Promise.all(slugs.slice(first, first + 10).map(visit));
  }

  await nodes[0].server.kill();
  for (const slug of slugs.slice(0, 10)) {
    expect(await entryNames(nodes[1].api, {slug})).toEqual([`Café de ${slug}`]);
  }
});

test('quotas and votes hold against simultaneous requests to both', async () => {
  const {nodes, village, params, either, atOnce} = await cluster();
  const as = await either(0).signUp();

  const reports = await atOnce(12, api =>
    api.call('POST /villages/:slug/lostfound', {as, params, body: aLostCat()}),
  );
  expect(accepted(reports)).toBe(5);

  const poll = await either(1).call('POST /villages/:slug/polls', {
    as: village.operator,
    params,
    body: {
      question: 'Quel jour de marché ?',
      options: [{label: 'Jeudi'}, {label: 'Samedi'}],
      opensAt: now(-60_000),
      closesAt: now(3_600_000),
    },
  });
  const votes = await atOnce(10, (api, turn) =>
    api.call('POST /villages/:slug/polls/:id/votes', {
      as,
      params: {...params, id: poll.id},
      body: {optionId: poll.options[turn % 2].id},
    }),
  );
  expect(accepted(votes)).toBe(1);

  const entry = await either(0).addEntry(village);
  await either(1).addPublisher(village, entry, as);
  const phone = await registeredDevice(either(0), [
    `${village.slug}:entry:${entry.id}`,
  ]);
  await atOnce(8, (api, turn) =>
    api.call('POST /villages/:slug/announcements', {
      as,
      params,
      body: {
        entryId: entry.id,
        title: `Fournée ${turn}`,
        body: 'Le pain sort du four.',
        push: true,
      },
    }),
  );
  await phone.connect(nodes[1].server);
  await expect.poll(phone.titles, PATIENCE).toHaveLength(3);
  for (const outcome of [...reports, ...votes]) {
    expect(outcome).toMatch(/^(ok|409 )/);
  }
});

test('a push crosses processes, and arrives once though its process is killed', async () => {
  const {nodes, village, params} = await cluster();
  const [doomed, survivor] = nodes;
  const topic = `${village.slug}:alerts`;
  const push = (api, title) =>
    api.call('POST /villages/:slug/pushes', {
      as: village.operator,
      params,
      body: {topic, title, body: 'Au bourg.'},
    });
  const phone = await registeredDevice(survivor.api, [topic]);

  await phone.connect(doomed.server);
  await push(survivor.api, 'Première');
  await expect.poll(phone.titles, PATIENCE).toEqual(['Première']);

  await doomed.server.kill();
  await push(survivor.api, 'Manquée');
  await phone.connect(survivor.server);
  await push(survivor.api, 'Dernière');
  await expect
    .poll(phone.titles, PATIENCE)
    .toEqual(['Première', 'Manquée', 'Dernière']);
});

test('a job runs in one process, and both know of its backup', async () => {
  const {nodes, startTwo, db, village, params, either} = await cluster();
  const as = await either(0).signUp();
  await either(1).call('POST /villages/:slug/lostfound', {
    as,
    params,
    body: aLostCat(),
  });
  await Promise.all(nodes.map(({server}) => server.kill()));
  await db
    .updateTable('posts')
    .set({expiresAt: now(86_400_000)})
    .execute();
  await db.deleteFrom('jobRuns').execute();

  const again = await startTwo();

  for (const {api} of again) {
    const status = () =>
      api.call('GET /villages/:slug/hosting', {as: village.operator, params});
    await expect
      .poll(status, PATIENCE)
      .toMatchObject({lastBackupAt: expect.any(String)});
  }
  const backups = again
    .map(({server}) => join(server.dataDir, 'backups'))
    .flatMap(folder => (existsSync(folder) ? readdirSync(folder) : []));
  expect(backups).toHaveLength(1);
  const reminders = () =>
    db
      .selectFrom('notifications')
      .select('id')
      .where('userId', '=', as.user.id)
      .execute();
  await expect.poll(reminders, PATIENCE).toHaveLength(1);
});
