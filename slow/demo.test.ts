import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';

import {isOpenAt} from '@village/contract/hours/openState';
import {dutyAt} from '@village/contract/numbers/number';
import {phaseAt} from '@village/contract/polls/poll';
import {HOUR_MS} from '@village/contract/time/days';
import {afterAll, beforeAll, expect, test} from 'vitest';

import {TestApi} from '../e2e/support/api';

let folder, child, exit, printed, address, api;

const read = (path, as?) =>
  api.call(
    `GET ${path.startsWith('/me') ? '' : '/villages/valmoulin'}${path}`,
    {as},
  );

const items = async (path, as?) => (await read(path, as)).items;

const printedFor = label => new RegExp(`${label} +(\\S+)`).exec(printed)[1];

const signIn = role =>
  api.call('POST /auth/sign-in', {
    body: {email: printedFor(role), password: printedFor('Password')},
  });

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'village-demo-test-'));
  child = spawn(process.execPath, ['--import', 'tsx', 'demo/main.ts'], {
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      TMPDIR: folder,
      DATA_DIR: join(folder, 'real'),
      // The server would refuse to start with either of these.
      DATABASE_URL: 'the real database',
      SMTP_URL: 'the real mail server',
    },
  });
  exit = once(child, 'exit');
  const errors = text(child.stderr);
  printed = String(await Promise.race([once(child.stdout, 'data'), errors]));
  expect(printed).toContain('The demo is ready');
  address = /http\S+/.exec(printed)[0];
  api = new TestApi({url: new URL(address).origin});
});

afterAll(async () => {
  child.kill();
  await exit;
  await rm(folder, {recursive: true});
});

test('the printed address is Valmoulin, among its neighbours', async () => {
  expect(await (await fetch(address)).text()).toMatch(/<title>Valmoulin/);
  const {neighbours, outside} = await read('/network');
  expect(
    [...neighbours, ...outside].map(({name, distanceKm}) => [
      name,
      Math.round(distanceKm),
    ]),
  ).toEqual([
    ['Pont-des-Saules', 4],
    ['Sainte-Orme', 7],
    ['Les Trois-Puits', 31],
  ]);
});

test.each([
  ['Operator', ['operator']],
  ['Shopkeeper', ['publisher']],
  ['Club president', ['publisher']],
  ['Resident', []],
])('the printed sign-in of the %s works', async (label, roles) => {
  const {user} = await signIn(label);
  expect(user.memberships.map(({role}) => role)).toEqual(roles);
});

test('something is open and something closed at every hour of the week', async () => {
  const village = await read('');
  const entries = (await items('/entries')).filter(entry => entry.hours);
  expect(entries.filter(entry => !entry.schedule)).toEqual([]);
  for (let hour = 0; hour < 7 * 24; hour++) {
    const isOpen = isOpenAt(village, Date.now() + hour * HOUR_MS);
    expect(new Set(entries.map(entry => isOpen(entry))).size).toBe(2);
  }
});

test.each(['events', 'announcements', 'deals', 'lostfound', 'classifieds'])(
  'it has current %s',
  async list => {
    expect((await items(`/${list}`)).length).toBeGreaterThanOrEqual(3);
  },
);

test('a pharmacy is on duty, one poll is open and one has its result', async () => {
  const duties = (await items('/numbers')).map(number =>
    dutyAt(number, Date.now()),
  );
  expect(duties).toContain('current');
  const polls = (await items('/polls')).map(poll => [
    phaseAt(poll, Date.now()),
    poll.totalVotes,
  ]);
  expect(polls.sort()).toEqual([
    ['closed', 11],
    ['open', undefined],
  ]);
});

test('the resident’s cat was seen, then found in the next village', async () => {
  const resident = await signIn('Resident');
  const cat = (await items('/me/posts', resident)).find(
    post => post.kind === 'lost',
  );
  expect(cat.sightingCount).toBe(1);
  expect((await fetch(new URL(cat.photos[0], address))).status).toBe(200);
  const [match] = await items(`/lostfound/${cat.id}/matches`, resident);
  expect(match.village).toBe('pont-des-saules');
  expect(await items('/me/conversations', resident)).toContainEqual(
    expect.objectContaining({itemId: match.id}),
  );
});

test('something waits in each of the console’s queues', async () => {
  const counts = Object.values(await read('/queues', await signIn('Operator')));
  expect(counts.length).toBeGreaterThanOrEqual(4);
  expect(counts).not.toContain(0);
});

test('it leaves no data behind, and none in the real folder', async () => {
  const dataFolders = async () =>
    (await readdir(folder)).filter(name => !name.startsWith('tsx'));
  expect(await dataFolders()).toEqual([expect.stringMatching(/^village-/)]);
  child.kill('SIGINT');
  expect(await exit).toEqual([0, null]);
  expect(await dataFolders()).toEqual([]);
});
