import {beforeAll, describe, expect, test} from 'vitest';

import {useSite} from '../../test/site';
import {requestFor, send} from '../../test/walk/requests';
import {EVERYONE, NEIGHBOURS, except} from '../../test/walk/roles';
import {RULES} from '../../test/walk/rules';
import {fullScene, newScene} from '../../test/walk/scene';
import {SECRETS, leaksIn, secretsIn} from '../../test/walk/secrets';

const site = useSite();
let full;
let villageTables;

beforeAll(async () => {
  full = await fullScene(site);
  villageTables = (await site.db.introspection.getTables())
    .filter(table => table.columns.some(column => column.name === 'village'))
    .map(table => table.name);
});

const isRead = rule => rule.name.startsWith('GET');
/** Reads share a village that holds every secret; each write gets one of its own. */
const sceneFor = rule => (isRead(rule) ? full : newScene(site));

async function rowsOf({slug}) {
  const rowsIn = table =>
    site.db.selectFrom(table).selectAll().where('village', '=', slug).execute();
  const rows = (await Promise.all(villageTables.map(rowsIn))).flat();
  return rows.map(row => JSON.stringify(row)).sort();
}

async function call(rule, role, request) {
  const reply = await send(site.app, request);
  const ownEmail = rule.signsIn
    ? JSON.parse(reply.text || '{}').user?.email
    : request.person.email;
  expect
    .soft(leaksIn(reply.text, role, ownEmail), `sent to ${role}`)
    .toEqual([]);
  return {...reply, why: `${role}: ${reply.text.slice(0, 200)}`};
}

async function expectAllowed(rule, role) {
  const request = await requestFor(rule, role, sceneFor(rule), site);
  const {status, why} = await call(rule, role, request);
  expect.soft([200, 201, 204], why).toContain(status);
}

/** Sends one request for each role, and checks that none of them changed the village. */
async function callWithoutEffect(rule, roles, get, change = {}) {
  const requests = [];
  for (const role of roles) {
    const request = await requestFor(rule, role, get, site);
    requests.push({...request, params: {...request.params, ...change}});
  }
  const village = await get('village');
  const before = isRead(rule) || (await rowsOf(village));
  const replies = await Promise.all(
    requests.map((request, index) => call(rule, roles[index], request)),
  );
  expect(isRead(rule) || (await rowsOf(village))).toEqual(before);
  return replies;
}

test('every route has a stated rule, and every rule a route', () => {
  const declared = site.api.declared.map(route => route.name);
  const stated = new Set(RULES.map(rule => rule.name));
  expect([...stated].sort()).toEqual(declared.sort());
});

describe('each route lets in those that its rule names, and nobody else', () => {
  test.each(RULES)('$title', async rule => {
    const refused = except(EVERYONE, ...rule.allows);
    const replies = await callWithoutEffect(rule, refused, sceneFor(rule));
    for (const {status, why} of replies) {
      expect.soft([401, 403, 404, rule.refusal], why).toContain(status);
    }
    for (const role of rule.allows) {
      await expectAllowed(rule, role);
    }
  });
});

describe('a neighbour reaches nothing through the path of their own village', () => {
  const inVillage = RULES.filter(rule => rule.name.includes(':slug'));

  test.each(inVillage)('$title', async rule => {
    const get = sceneFor(rule);
    const {slug} = await get('neighbour');
    const replies = await callWithoutEffect(rule, NEIGHBOURS, get, {slug});
    const {body, query} = await requestFor(rule, 'guest', get, site);
    const namesRecord =
      rule.params || body?.entryId || body?.itemId || (body ?? query)?.token;
    const statuses =
      namesRecord && !rule.suitsAnyVillage
        ? [403, 404, rule.refusal]
        : [200, 201, 204, 403, 404, 422];
    for (const {status, why} of replies) {
      expect.soft(statuses, why).toContain(status);
    }
  });
});

test('each planted secret reaches someone, so its absence elsewhere means something', async () => {
  const seen = new Set();
  for (const rule of RULES.filter(isRead)) {
    for (const role of ['operator', 'author']) {
      const request = await requestFor(rule, role, full, site);
      secretsIn((await send(site.app, request)).text).forEach(name =>
        seen.add(name),
      );
    }
  }
  const readable = Object.keys(SECRETS).filter(
    name => SECRETS[name].seenBy.length > 0,
  );
  expect([...seen].sort()).toEqual(readable.sort());
});
