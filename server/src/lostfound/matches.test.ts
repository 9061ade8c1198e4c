import {expect, test} from 'vitest';

import {listen} from '../../test/device';
import {aFoundCat, aLostCat, postReport} from '../../test/posts';
import {useSite} from '../../test/site';

const site = useSite();

const matchIds = async ({owner, url}) =>
  (await owner.items(`${url}/matches`)).map(match => match.id);

async function threeInALine() {
  const [home, next, beyond] = await Promise.all(
    [47.7, 47.73, 47.75].map(lat => site.village({lat})),
  );
  await site.link(home, next);
  await site.link(next, beyond);
  return {home, next, beyond};
}

test('each owner, and nobody else, sees the counterpart with its reasons', async () => {
  const village = await site.village();
  const lost = await postReport(village, aLostCat());
  const found = await postReport(village, aFoundCat());
  await postReport(
    village,
    aFoundCat({
      title: 'Beagle errant',
      description: 'Chien tricolore, très calme.',
    }),
  );
  expect(await lost.owner.items(`${lost.url}/matches`)).toMatchObject([
    {
      id: found.id,
      title: found.title,
      strength: 'strong',
      reasons: expect.arrayContaining([{code: 'coat'}]),
    },
  ]);
  expect(await matchIds(found)).toEqual([lost.id]);
  expect((await found.owner.get(`${lost.url}/matches`)).status).toBe(403);
  expect((await village.operator.get(`${lost.url}/matches`)).status).toBe(403);
});

test('both owners hear of a strong match once, however often they edit', async () => {
  const village = await site.village();
  const lost = await postReport(village, aLostCat());
  const finder = await village.resident();
  const phones = [await listen(lost.owner), await listen(finder)];
  const found = await finder.create('lostfound', aFoundCat());
  await finder.patch(`lostfound/${found.id}`, {place: 'Au lavoir'});
  await lost.owner.patch(lost.url, {place: 'Au lavoir'});
  expect(await phones[0].received()).toMatchObject([
    {target: `lostfound:${found.id}`},
  ]);
  expect(await phones[1].received()).toMatchObject([
    {target: `lostfound:${lost.id}`},
  ]);
});

test('a dismissed suggestion is gone for that owner only', async () => {
  const village = await site.village();
  const lost = await postReport(village, aLostCat());
  const found = await postReport(village, aFoundCat());
  const dismissal = `${lost.url}/matches/${found.id}`;
  expect((await found.owner.delete(dismissal)).status).toBe(403);
  expect((await lost.owner.delete(`${lost.url}/matches/nothing`)).status).toBe(
    404,
  );
  expect((await lost.owner.delete(dismissal)).status).toBe(204);
  expect((await lost.owner.delete(dismissal)).status).toBe(204);
  expect(await matchIds(lost)).toEqual([]);
  expect(await matchIds(found)).toEqual([lost.id]);
});

test.each(['resolved', 'hidden'])(
  'a %s report is matched with nothing',
  async status => {
    const village = await site.village();
    const lost = await postReport(village, aLostCat());
    const found = await postReport(village, aFoundCat());
    await (status === 'hidden' ? village.operator : found.owner).patch(
      found.url,
      {status},
    );
    expect([await matchIds(lost), await matchIds(found)]).toEqual([[], []]);
  },
);

test('matches and the nearby list reach a neighbour, not its neighbour, until unlinked', async () => {
  const {home, next, beyond} = await threeInALine();
  const lost = await postReport(home, aLostCat());
  await postReport(beyond, aFoundCat());
  expect(await matchIds(lost)).toEqual([]);
  expect(await home.guest.items('lostfound?scope=nearby')).toHaveLength(1);

  const found = await postReport(next, aFoundCat());
  expect(await matchIds(lost)).toEqual([found.id]);
  expect(await home.guest.items('lostfound?scope=nearby')).toHaveLength(2);
  expect(await home.guest.items('lostfound')).toHaveLength(1);

  await next.operator.delete(`links/${home.slug}`);
  expect(await matchIds(lost)).toEqual([]);
  expect(await home.guest.items('lostfound?scope=nearby')).toHaveLength(1);
});

test('what an operator keeps out is in none of their village’s lists, matches or alerts', async () => {
  const {home, next} = await threeInALine();
  const found = await postReport(next, aFoundCat());
  await home.operator.create('exclusions', {
    village: next.slug,
    target: `lostfound:${found.id}`,
  });
  const lost = await postReport(home, aLostCat());
  const phone = await listen(lost.owner);
  await found.owner.patch(found.url, {place: 'Au lavoir'});
  expect(await matchIds(lost)).toEqual([]);
  expect(await phone.received()).toEqual([]);
  expect(await home.guest.items('lostfound?scope=nearby')).toMatchObject([
    {id: lost.id},
  ]);
  expect(await next.guest.items('lostfound')).toMatchObject([{id: found.id}]);
});

test('a lost animal alerts the neighbours’ subscribers once; other reports stay at home', async () => {
  const {home, next, beyond} = await threeInALine();
  const subscribe = (...villages) =>
    listen(
      home.guest,
      villages.map(({slug}) => `${slug}:lostfound`),
    );
  const phones = [
    await subscribe(home, next),
    await subscribe(next),
    await subscribe(beyond),
  ];
  const counts = () =>
    Promise.all(phones.map(async phone => (await phone.received()).length));
  await postReport(home, aLostCat());
  expect(await counts()).toEqual([1, 1, 0]);
  await postReport(home, aFoundCat());
  await postReport(home, aLostCat({category: 'object'}));
  expect(await counts()).toEqual([2, 0, 0]);
  await home.operator.delete(`links/${next.slug}`);
  await postReport(home, aLostCat());
  expect(await counts()).toEqual([1, 0, 0]);
});

test('one account sets off 3 alerts a day, even if it deletes and posts again', async () => {
  const village = await site.village();
  const phone = await listen(village.guest, [`${village.slug}:lostfound`]);
  const owner = await village.resident();
  const alertsOfOneMore = async () => {
    const {id} = await owner.create('lostfound', aLostCat());
    const {length} = await phone.received();
    await owner.delete(`lostfound/${id}`);
    return length;
  };
  for (const expected of [1, 1, 1, 0]) {
    expect(await alertsOfOneMore()).toBe(expected);
  }
  site.travel(86_400_000);
  expect(await alertsOfOneMore()).toBe(1);
});
