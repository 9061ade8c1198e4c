import {gunzipSync} from 'node:zlib';

import {expect, test} from 'vitest';

import {useSite} from '../../test/site';

const site = useSite();

test('an unchanged list costs no body, until it changes', async () => {
  const village = await site.village();
  await village.entry();
  const {etag} = (await village.guest.get('entries')).headers;
  const revalidate = async () =>
    (await village.guest.get('entries', {'if-none-match': etag})).status;
  expect(await revalidate()).toBe(304);
  await village.operator.patch('', {welcome: 'Something else changed'});
  expect(await revalidate()).toBe(304);
  await village.entry();
  expect(await revalidate()).toBe(200);
});

test('a read that follows a write sees it, however many run at once', async () => {
  const village = await site.village();
  const writeThenRead = async () => {
    const {id} = await village.entry();
    expect(
      (await village.guest.items('entries')).map(entry => entry.id),
    ).toContain(id);
  };
  await Promise.all(Array.from({length: 20}, writeThenRead));
});

test('compresses for those who accept it', async () => {
  const village = await site.village();
  await village.entry({description: 'Pain au levain. '.repeat(100)});
  const zipped = await village.guest.get('entries', {
    'accept-encoding': 'gzip, br',
  });
  expect(gunzipSync(zipped.body).toString()).toBe(
    (await village.guest.get('entries')).text,
  );
});

test('a reply that depends on its reader is private', async () => {
  const {guest, operator} = await site.village();
  expect((await operator.get('entries')).headers['cache-control']).toContain(
    'public',
  );
  expect((await operator.get('managed-entries')).headers['cache-control']).toBe(
    'private, no-store',
  );
  expect((await guest.get('managed-entries')).status).toBe(401);
});

test.each([
  ['broken JSON', '{"kind":', 422],
  ['an array', '[]', 422],
  [
    'a NUL character',
    '{"kind":"merchant","name":"a\\u0000","category":"bakery"}',
    422,
  ],
  [
    'deep nesting',
    `{"activities":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
    422,
  ],
  ['a huge body', JSON.stringify({name: 'x'.repeat(300_000)}), 413],
])('refuses %s with a code and a message', async (_name, payload, expected) => {
  const {operator} = await site.village();
  const {status, body} = await operator.call('POST', 'entries', payload, {
    'content-type': 'application/json',
  });
  expect(status).toBe(expected);
  expect(body).toMatchObject({
    code: expect.any(String),
    message: expect.any(String),
  });
});

test('an unknown village or route is a 404, and any other link gets the app', async () => {
  expect((await site.guest.get('/villages/nowhere/entries')).status).toBe(404);
  expect((await site.guest.get('/nothing')).body.code).toBe('not_found');
  expect(
    (await site.app.inject('/nowhere/directory')).headers['content-type'],
  ).toContain('text/html');
});

test('OpenAPI describes every route from its schemas', async () => {
  const {paths} = (await site.guest.get('/openapi.json')).body;
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(
    site.api.declared.length,
  );
  const {schema} =
    paths['/villages/{slug}/entries'].post.requestBody.content[
      'application/json'
    ];
  expect(schema.required.sort()).toEqual(['category', 'kind', 'name']);
});

test('a reply kept for operators is refused to anyone else, and follows writes', async () => {
  const village = await site.village();
  const {id} = await village.entry({active: false});
  const resident = await village.resident();
  expect(await village.operator.items('managed-entries')).toHaveLength(1);
  expect((await resident.get('managed-entries')).status).toBe(403);
  await village.operator.patch(`entries/${id}`, {name: 'Le Fournil'});
  expect(await village.operator.items('managed-entries')).toMatchObject([
    {name: 'Le Fournil'},
  ]);
});

test('a sheet printed for one address of the site is not given at another', async () => {
  const {guest} = await site.village();
  const printAt = async host =>
    (await guest.get('app-sheet.pdf', {host})).headers.etag;
  const first = await printAt('valmoulin.example.org');
  expect(await printAt('valmoulin.example.org')).toBe(first);
  expect(await printAt('other.example.org')).not.toBe(first);
});
