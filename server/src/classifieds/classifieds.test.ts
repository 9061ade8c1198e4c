import {expect, test} from 'vitest';

import {anAd} from '../../test/posts';
import {useSite} from '../../test/site';

const site = useSite();

test.each([
  [undefined, 201],
  [null, 201],
  [0, 201],
  [10_000_000, 201],
  [-1, 422],
  [10_000_001, 422],
  [12.5, 422],
])('a price of %s cents answers %i', async (priceCents, status) => {
  const seller = await (await site.village()).resident();
  const reply = await seller.post('classifieds', anAd({priceCents}));
  expect(reply.status).toBe(status);
  expect(reply.body.priceCents).toBe(
    status === 201 ? (priceCents ?? null) : undefined,
  );
});

test('filters by category, named by id or label, and searches the whole text', async () => {
  const {guest, operator} = await site.village();
  const description = `${'Vraiment très bien. '.repeat(20)}Idéal pour le bœuf.`;
  await operator.create('classifieds', anAd({title: 'Cocotte', description}));
  await operator.create(
    'classifieds',
    anAd({title: 'Clio', category: 'VEHICULES'}),
  );
  await operator.create(
    'classifieds',
    anAd({title: 'Ruche', category: 'Apiculture'}),
  );
  const titles = async query =>
    (await guest.items(`classifieds?${query}`)).map(ad => ad.title);
  expect(await titles('category=vehicles')).toEqual(['Clio']);
  expect(await titles('category=Maison')).toEqual(['Cocotte']);
  expect(await titles('category=Apiculture')).toEqual(['Ruche']);
  expect(await titles('q=boeuf')).toEqual(['Cocotte']);
  expect(await titles('q=boeuf&category=vehicles')).toEqual([]);
});

test('a long list comes in pages that miss and repeat nothing', async () => {
  const village = await site.village();
  for (let sellers = 0; sellers < 6; sellers++) {
    const seller = await village.resident();
    await Promise.all(
      Array.from({length: 9}, () => seller.create('classifieds', anAd())),
    );
  }
  const first = (await village.guest.get('classifieds')).body;
  const rest = (
    await village.guest.get(`classifieds?cursor=${first.nextCursor}`)
  ).body;
  expect([first.items.length, rest.nextCursor]).toEqual([50, null]);
  expect(new Set([...first.items, ...rest.items].map(ad => ad.id)).size).toBe(
    54,
  );
});
