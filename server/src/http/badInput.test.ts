import {describe, expect, test} from 'vitest';

import {useSite} from '../../test/site';
import * as bad from '../../test/walk/badInput';
import {requestFor, send} from '../../test/walk/requests';
import {RULES} from '../../test/walk/rules';
import {newScene} from '../../test/walk/scene';

const site = useSite();

/** Not 401 or 429, which would mean that the input was never looked at. */
const REFUSED = [404, 413, 422];
const ANSWERED = [200, 201, 204, 401, 403, 409, 429, ...REFUSED];

const firstRules = RULES.filter(
  (rule, index) => rule.name !== RULES[index - 1]?.name,
);

const lists = firstRules.filter(
  ({name, params, query}) =>
    name.startsWith('GET /villages/') &&
    !name.endsWith('.pdf') &&
    !params &&
    !query,
);

/** Sends a valid request with one part spoiled. */
function spoiler(valid) {
  return async (what, statuses, change) => {
    const {status, text} = await send(site.app, {
      ...valid,
      ...(change.body && {file: undefined}),
      ...change,
      headers: {...valid.headers, ...change.headers},
    });
    const why = `${what.slice(0, 80)}: ${text.slice(0, 200)}`;
    expect.soft(statuses, why).toContain(status);
    if (status >= 400) {
      expect.soft(JSON.parse(text).message, why).toMatch(/\w/);
    }
  };
}

async function spoilParams(
  spoil,
  {path, params},
  {ignoresUnknownIds, refusal},
) {
  for (const [, name] of path.matchAll(/:(\w+)/g)) {
    const as = value => ({params: {...params, [name]: value}});
    for (const value of bad.UNREADABLE_PARAMS) {
      await spoil(`:${name} ${value}`, REFUSED, as(value));
    }
    const statuses = [
      ...REFUSED,
      refusal,
      ...(ignoresUnknownIds ? [200, 204] : []),
    ];
    for (const value of bad.UNKNOWN_PARAMS) {
      await spoil(`:${name} ${value}`, statuses, as(value));
    }
  }
}

async function spoilQuery(spoil, {query}, schema) {
  for (const name of Object.keys(schema.describe().keys)) {
    const as = value => ({query: {...query, [name]: value}});
    for (const [what, value] of Object.entries(bad.WRONG_QUERY_VALUES)) {
      await spoil(`?${name} ${what}`, REFUSED, as(value));
    }
    for (const value of bad.ODD_QUERY_VALUES) {
      await spoil(`?${name} ${value}`, ANSWERED, as(value));
    }
  }
}

async function spoilWhole(spoil, bodies) {
  for (const [what, change] of Object.entries(bodies)) {
    await spoil(what, REFUSED, change);
  }
}

async function spoilFields(spoil, {body}, schema) {
  const paths = bad.fieldPaths(schema, body);
  for (const path of paths) {
    for (const [what, text] of Object.entries(bad.WRONG_VALUES)) {
      await spoil(`${path} ${what}`, REFUSED, bad.withField(body, path, text));
    }
  }
  for (const path of paths) {
    for (const text of bad.ODD_VALUES) {
      await spoil(`${path} ${text}`, ANSWERED, bad.withField(body, path, text));
    }
  }
}

async function spoilHeaders(spoil, {name, sharedBy}) {
  const readsToken = sharedBy !== 'everyone' && !name.includes('/auth/');
  for (const authorization of readsToken ? bad.BAD_TOKENS : []) {
    await spoil(authorization, [401], {headers: {authorization}});
  }
  await spoil('odd headers', ANSWERED, {headers: bad.ODD_HEADERS});
}

/** An odd value that was accepted must not break the lists that show it. */
async function expectListsToAnswer(get) {
  for (const rule of lists) {
    const request = await requestFor(rule, 'operator', get, site);
    expect.soft((await send(site.app, request)).status, rule.title).toBe(200);
  }
}

describe('malformed, oversized and deeply nested input is refused', () => {
  test.each(firstRules)('$title', async rule => {
    const route = site.api.declared.find(({name}) => name === rule.name);
    const [role = 'guest'] = rule.allows;
    const get = newScene(site);
    const valid = await requestFor(rule, role, get, site);
    const spoil = spoiler(valid);

    await spoilParams(spoil, valid, rule);
    if (route.query) {
      await spoilQuery(spoil, valid, route.query);
    }
    if (valid.method !== 'GET') {
      await spoilWhole(spoil, bad.UNREADABLE_BODIES);
    }
    if (route.upload) {
      await spoilWhole(spoil, await bad.badUploads(valid.file));
    }
    if (route.body) {
      await spoilWhole(spoil, bad.SHAPELESS_BODIES);
      await spoilFields(spoil, valid, route.body);
    }
    if (route.body && valid.path.includes(':slug')) {
      await expectListsToAnswer(get);
    }
    await spoilHeaders(spoil, route);
  });
});
