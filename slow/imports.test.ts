import {execFile} from 'node:child_process';
import {existsSync} from 'node:fs';
import {mkdtemp, readFile, rm, truncate, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';

import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {workbook} from '../server/test/workbook';

const DATA = '../shared/data';
let folder;
let serial = 0;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'village-imports-'));
});
afterAll(() => rm(folder, {recursive: true}));

async function cli(...args) {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    ['dist/village.mjs', ...args],
    {
      env: {PATH: process.env.PATH, DATA_DIR: folder},
      maxBuffer: Infinity,
    },
  );
  return stdout;
}

async function village(insee = '72068') {
  const slug = `village-${++serial}`;
  await cli(
    'create',
    slug,
    '--name',
    'Val',
    '--insee',
    insee,
    '--lat',
    '47',
    '--lng',
    '1',
  );
  return {
    slug,
    import: async (path, ...flags) =>
      JSON.parse(await cli('import', slug, path, '--json', ...flags)),
    rows: async () =>
      Papa.parse(await cli('export', slug), {
        header: true,
        skipEmptyLines: true,
      }).data,
  };
}

async function saved(bytes) {
  const path = join(folder, `file-${++serial}`);
  await writeFile(path, bytes);
  return path;
}

const failure = cause => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^error: .*${cause}.*\\n$`)),
});

test('a dry run changes nothing, and an import can be undone', async () => {
  const {slug, import: run, rows} = await village();
  const path = await saved('Nom;Tel\nFournil;bientot\n;0261910011');
  const result = {
    created: 1,
    updated: 0,
    unchanged: 0,
    skipped: [{row: 3, reason: expect.stringContaining('no name')}],
    warnings: [{row: 2, reason: expect.stringContaining('bientot')}],
  };
  expect(await run(path, '--dry-run')).toEqual(result);
  expect(await rows()).toEqual([]);
  expect(await run(path)).toEqual(result);
  expect(await cli('undo-import', slug)).toContain('1 removed');
  expect(await rows()).toEqual([]);
});

test('two processes importing one file at once fill the village once', async () => {
  const {import: run, rows} = await village();
  const names = Array.from({length: 5000}, (_, n) => `Atelier ${n}`);
  const path = await saved(['Nom', ...names].join('\n'));
  const results = await Promise.all([run(path), run(path)]);
  expect(results.map(({created}) => created).sort()).toEqual([0, 5000]);
  expect(await rows()).toHaveLength(5000);
  await expect(run(await saved('Nom\nDe trop'))).rejects.toMatchObject(
    failure('at most 5000'),
  );
});

test('oversized files are refused in one line', async () => {
  const {import: run} = await village();
  const heavy = await saved('');
  await truncate(heavy, 51 * 1024 * 1024);
  await expect(run(heavy)).rejects.toMatchObject(failure('over 50 MB'));

  const farRow = '<row r="900000000"><c r="A900000000"><v>1</v></c></row>';
  const sparse = await saved(workbook({Feuil1: farRow}));
  await expect(run(sparse)).rejects.toMatchObject(failure('too large'));
  await expect(run(join(folder, 'none'))).rejects.toMatchObject(
    failure('no file'),
  );
});

describe.skipIf(!existsSync(DATA))('real files', () => {
  const SHOPS = `${DATA}/shops-loir-luce-berce.geojson`;
  const RNA = `${DATA}/rna-lozere-extract.csv`;
  const RENNES = `${DATA}/associations-rennes-windows-1252.csv`;
  const MARSEILLE = `${DATA}/directory-marseille.csv`;
  const TOWN_HALL = `${DATA}/town-hall-list.csv`;

  async function imported(insee, path, ...flags) {
    const {import: run, rows: read, slug} = await village(insee);
    const result = await run(path, ...flags);
    const rows = await read();
    const same = {created: 0, updated: 0, unchanged: rows.length};
    expect(await run(path, ...flags)).toMatchObject(same);
    expect(await run(await saved(await cli('export', slug)))).toMatchObject(
      same,
    );
    return {
      ...result,
      rows,
      named: name => rows.filter(row => row.Nom === name),
    };
  }

  test('BANCO gives each commune its named shops', async () => {
    const {rows, named} = await imported('72068', SHOPS);
    expect(rows.map(row => row.Crédit)).toEqual(
      Array(51).fill('OpenStreetMap'),
    );
    expect(
      named('Super U')
        .map(row => row.Catégorie)
        .sort(),
    ).toEqual(['Station-service', 'Supermarché']);
    expect(
      rows.filter(row => row.Catégorie.startsWith('Autre')).length,
    ).toBeLessThan(3);
    const montval = await imported('72071', SHOPS);
    expect([montval.created, montval.skipped.length]).toEqual([70, 6]);
  });

  test('the RNA gives Florac its active associations, with no address', async () => {
    const {rows, named} = await imported('48061', RNA);
    expect(rows.map(row => row.Adresse)).toEqual(Array(158).fill(''));
    expect(named('Sporting Club Floracois')).toHaveLength(2);
  });

  test('a Windows file keeps its accents, and its positions come with the contacts', async () => {
    const {rows, named} = await imported('35238', RENNES, '--with-contacts');
    expect(rows.filter(row => row.Latitude)).toHaveLength(44);
    expect(named('Cœurs Résistants - Village Alimentaire')).toMatchObject([
      {'Commerce ou association': 'Association'},
    ]);
  });

  test('a geocoder’s columns neither name nor filter', async () => {
    const {created, named} = await imported('72068', MARSEILLE);
    expect(created).toBe(328);
    expect(named('LE BAR À PAIN')).toMatchObject([{Catégorie: 'Boulangerie'}]);
  });

  test('a town hall’s list gives six entries', async () => {
    const {created, warnings, named} = await imported('72068', TOWN_HALL);
    expect(created).toBe(6);
    expect(warnings).toEqual([
      {row: 10, reason: expect.stringContaining('à venir')},
    ]);
    expect(named('Au Bœuf Couronné')[0].Téléphone).toBe('02 61 91 00 02');
    expect(named("L'Atelier d'Élise")[0].Téléphone).toBe('02 61 91 00 04');
    expect(named("'=1+1")).toHaveLength(1);
  });

  test.each([
    [RNA, 'utf8', 158],
    [RENNES, 'windows-1252', 44],
    [MARSEILLE, 'utf8', 328],
    [TOWN_HALL, 'windows-1252', 6],
  ])(
    '%s gives as many entries when saved otherwise',
    async (path, encoding, created) => {
      const {data} = Papa.parse(iconv.decode(await readFile(path), encoding), {
        delimiter: ';',
      });
      const titled = [['Annuaire, édition 2027'], [], ...data];
      const {import: run} = await village('48061');
      for (const bytes of [
        Papa.unparse(titled, {delimiter: ','}).toUpperCase(),
        iconv.encode(
          Papa.unparse(titled, {delimiter: '\t'}).toLowerCase(),
          'utf16',
        ),
        iconv.encode(Papa.unparse(titled, {delimiter: ';'}), 'windows-1252'),
      ]) {
        expect(await run(await saved(bytes), '--dry-run')).toMatchObject({
          created,
        });
      }
    },
  );
});
