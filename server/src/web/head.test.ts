import {expect, test} from 'vitest';

import {useSite} from '../../test/site';

const site = useSite();

async function preloadsAt(path) {
  const {body} = await site.app.inject(path);
  return [...body.matchAll(/as="fetch" crossorigin href="([^"]+)"/g)].map(
    ([, href]) => href,
  );
}

test.each([
  ['', ['', '/home']],
  ['/?from=poster', ['', '/home']],
  ['/directory?q=pain', ['', '/entries']],
  ['/directory/1234', ['']],
])('the page at "%s" preloads what it reads first', async (path, reads) => {
  const {slug} = await site.village();
  expect(await preloadsAt(`/${slug}${path}`)).toEqual(
    reads.map(read => `/api/v1/villages/${slug}${read}`),
  );
});

test('the page of an unknown village preloads nothing', async () => {
  expect(await preloadsAt('/nowhere/directory')).toEqual([]);
});
