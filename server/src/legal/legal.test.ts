import {expect, it} from 'vitest';

import {useSite} from '../../test/site';

const site = useSite();

it.each(['terms', 'privacy', 'contact'])(
  'gives a guest a default %s page that names the village and can be saved as is',
  async page => {
    const {guest, operator} = await site.village({name: 'Valmoulin'});
    const {text, editedAt} = (await guest.get(`legal/${page}`)).body;
    expect(editedAt).toBeNull();
    expect(text).toEqual({
      fr: expect.stringContaining('Valmoulin'),
      en: expect.stringContaining('Valmoulin'),
    });
    expect((await operator.put(`legal/${page}`, text)).body.text).toEqual(text);
  },
);

it('lets the operator alone edit and reset one page of their own village', async () => {
  const [village, other] = [await site.village(), await site.village()];
  const read = async (from, page) =>
    (await from.guest.get(`legal/${page}`)).body;
  const before = await read(village, 'terms');
  const text = {fr: 'Soyez courtois entre voisins.'};
  expect(
    (await other.operator.in(village).put('legal/terms', text)).status,
  ).toBe(403);

  await village.operator.put('legal/terms', text);
  expect((await read(village, 'terms')).text).toEqual({...text, en: ''});
  expect((await read(village, 'privacy')).editedAt).toBeNull();
  expect((await read(other, 'terms')).editedAt).toBeNull();

  await village.operator.delete('legal/terms');
  expect(await read(village, 'terms')).toEqual(before);
});

it('refuses an unknown page, and a blank or overlong text', async () => {
  const {guest, operator} = await site.village();
  expect((await guest.get('legal/constructor')).status).toBe(404);
  expect((await operator.put('legal/terms', {fr: ' '})).status).toBe(422);
  expect(
    (await operator.put('legal/terms', {fr: 'é'.repeat(20_001)})).status,
  ).toBe(422);
  const longest = 'é'.repeat(20_000);
  expect(
    (await operator.put('legal/terms', {fr: longest, en: longest})).status,
  ).toBe(200);
});
