import {expect, test} from 'vitest';

import {aFoundCat, aLostCat, postReport} from '../../test/posts';
import {useSite} from '../../test/site';

const site = useSite();

const foundKeys = (fields = {}) => ({
  kind: 'found',
  category: 'object',
  title: 'Trousseau ramassé',
  description: 'Trois clés sur un anneau, devant l’école.',
  ...fields,
});

test('details left empty are read from the text, and the day is the village’s', async () => {
  site.setTime('2027-03-01T21:00:00Z');
  const {operator} = await site.village({insee: '97411'});
  const report = await operator.create('lostfound', aLostCat());
  expect(report).toMatchObject({
    status: 'open',
    subject: 'cat',
    colours: ['tabby'],
    occurredOn: '2027-03-02',
  });
  const edit = changes => operator.patch(`lostfound/${report.id}`, changes);
  expect((await edit({occurredOn: '2027-03-03'})).body.fields).toHaveProperty(
    'occurredOn',
  );
  expect((await edit({subject: 'keys'})).body.fields).toHaveProperty('subject');
  expect((await edit({subject: 'dog', colours: ['black']})).body).toMatchObject(
    {subject: 'dog', colours: ['black']},
  );
  expect((await edit({category: 'object'})).body.subject).not.toBe('dog');
});

test('filters by kind and category, and searches words and details', async () => {
  const {guest, operator} = await site.village();
  const cat = await operator.create('lostfound', aLostCat());
  const keys = await operator.create('lostfound', foundKeys());
  const ids = async query =>
    (await guest.items(`lostfound?${query}`)).map(report => report.id);
  expect(await ids('kind=lost')).toEqual([cat.id]);
  expect(await ids('category=object')).toEqual([keys.id]);
  expect(await ids('kind=lost&category=object')).toEqual([]);
  expect(await ids('q=ecole')).toEqual([keys.id]);
  expect(await ids('q=chat lavoir')).toEqual([cat.id]);
  expect((await guest.get('lostfound?kind=stolen')).status).toBe(422);
});

test('a resolved report leaves the list; its link and preview say so, without the phone', async () => {
  const village = await site.village();
  const {guest, operator} = village;
  const {id, owner, url} = await postReport(
    village,
    aLostCat({contactMode: 'phone', phone: '0639980001'}),
  );
  expect((await operator.patch(url, {status: 'resolved'})).status).toBe(403);
  await owner.patch(url, {status: 'resolved'});
  expect(await guest.items('lostfound')).toEqual([]);
  expect((await guest.get(url)).body).toMatchObject({
    status: 'resolved',
    phone: null,
  });
  expect(await owner.items('/me/posts')).toMatchObject([{status: 'resolved'}]);
  const page = await site.app.inject(`/${village.slug}/lostfound/${id}`);
  expect(page.body).toContain('Annonce résolue');
  expect(page.body).not.toContain('0639980001');
  site.travel(55 * 86_400_000);
  expect((await owner.post(`${url}/renew`)).status).toBe(409);
});

test('resolving frees a place, and reopening needs one', async () => {
  const {owner, url} = await postReport(await site.village(), aLostCat());
  await owner.patch(url, {status: 'resolved'});
  const others = await Promise.all(
    [1, 2, 3, 4, 5].map(() => owner.create('lostfound', aLostCat())),
  );
  expect((await owner.patch(url, {status: 'open'})).status).toBe(409);
  await owner.delete(`lostfound/${others[0].id}`);
  expect((await owner.patch(url, {status: 'open'})).body.status).toBe('open');
});

test('a found object waits at the town hall, or at an entry of the village that agreed', async () => {
  const [village, other] = [await site.village(), await site.village()];
  const finder = await village.resident();
  const post = dropOff => finder.post('lostfound', foundKeys({dropOff}));
  const agreed = await village.entry({dropOffPoint: true});
  const refusing = [
    await village.entry(),
    await village.entry({dropOffPoint: true, active: false}),
    await other.entry({dropOffPoint: true}),
  ];
  for (const {id} of refusing) {
    expect((await post(id)).body.fields).toHaveProperty('dropOff');
  }
  expect((await post('town-hall')).body.dropOff).toBe('town-hall');
  const report = (await post(agreed.id)).body;

  await village.operator.patch(`entries/${agreed.id}`, {dropOffPoint: false});
  expect(
    (await finder.patch(`lostfound/${report.id}`, report)).body.dropOff,
  ).toBe(agreed.id);
  const cat = await finder.create(
    'lostfound',
    aFoundCat({dropOff: 'town-hall'}),
  );
  expect(cat.dropOff).toBeNull();
});
