import {describe, expect, it} from 'vitest';

import {listen} from '../../test/device';
import {anAd} from '../../test/posts';
import {useSite} from '../../test/site';
import {reportBy, startTalk, statusOf} from '../../test/talk';

const site = useSite();

async function anAdvert() {
  const village = await site.village();
  const owner = await village.resident();
  const ad = await owner.create(
    'classifieds',
    anAd({photos: [await owner.photo()]}),
  );
  return {
    village,
    operator: village.operator,
    owner,
    ad,
    about: {itemType: 'classified', itemId: ad.id},
    hiding: `hidden-items/classified/${ad.id}`,
    isListed: async () =>
      (await village.guest.items('classifieds')).length === 1,
    waiting: async () => (await village.operator.get('queues')).body.reports,
  };
}

describe('reports', () => {
  it('hide an item at the third different reporter', async () => {
    const {village, operator, about, isListed, waiting} = await anAdvert();
    const [first] = await reportBy(2, village, about);
    await first.create('reports', {...about, reason: 'spam'});
    expect(await isListed()).toBe(true);

    await reportBy(1, village, about);
    expect(await isListed()).toBe(false);
    expect(await operator.items('reports')).toHaveLength(3);
    expect(await waiting()).toBe(1);
  });

  it('hide it once under simultaneous requests, and tell the owner and the operator', async () => {
    const {village, operator, owner, ad, about, isListed} = await anAdvert();
    await reportBy(6, village, about);

    expect(await isListed()).toBe(false);
    expect(await (await listen(owner)).listed()).toMatchObject([
      {
        target: `classified:${ad.id}`,
        body: {en: expect.stringContaining('Scam')},
      },
    ]);
    expect(await (await listen(operator)).listed()).toMatchObject([
      {target: 'queue:reports', title: {en: 'Content hidden, to review'}},
    ]);
  });

  it('never pass a reporter’s own words to the owner', async () => {
    const {village, owner, ad, about} = await anAdvert();
    await reportBy(3, village, about, 'Moi, son voisin');
    expect(await (await listen(owner)).listed()).toMatchObject([
      {body: {fr: ad.title}},
    ]);
  });

  it('show the operator the item and its photo, but no e-mail address', async () => {
    const {village, operator, owner, ad, about} = await anAdvert();
    await reportBy(3, village, about);
    const reply = await operator.get('reports');
    const [{item, reason}] = reply.body.items;

    expect({reason, ...item}).toMatchObject({
      reason: 'scam',
      title: ad.title,
      hidden: true,
      author: {id: owner.id},
    });
    expect(reply.text).not.toContain('@');
    expect(await statusOf(village.guest.get(item.photos[0]))).toBe(200);
    expect(await statusOf(village.guest.get(ad.photos[0]))).toBe(404);
  });

  it('no longer count once overruled, though they reach the queue again', async () => {
    const {village, operator, about, isListed, waiting} = await anAdvert();
    const reporters = await reportBy(3, village, about);
    const [{id}] = await operator.items('reports');
    expect(
      (await operator.patch(`reports/${id}`, {hidden: false})).body,
    ).toMatchObject({resolved: true, item: {hidden: false}});
    expect(await waiting()).toBe(0);

    for (const reporter of reporters) {
      await reporter.create('reports', {...about, reason: 'scam'});
    }
    await reportBy(2, village, about);
    expect([await isListed(), await waiting()]).toEqual([true, 1]);
    await reportBy(1, village, about);
    expect(await isListed()).toBe(false);
  });

  it('do not count when discarded, or from a barred account', async () => {
    const {village, operator, about, isListed} = await anAdvert();
    await reportBy(1, village, about);
    const [{id}] = await operator.items('reports');
    expect(await statusOf(operator.delete(`reports/${id}`))).toBe(204);
    const [barred] = await reportBy(1, village, about);
    await operator.put(`bars/${barred.id}`);
    await reportBy(2, village, about);
    expect(await isListed()).toBe(true);
  });

  it('are refused from a guest, the owner, and past 20 a day', async () => {
    const {village, operator, owner, about, hiding} = await anAdvert();
    const body = {...about, reason: 'spam'};
    expect(await statusOf(village.guest.post('reports', body))).toBe(401);
    expect(await statusOf(owner.post('reports', body))).toBe(409);
    const reporter = await village.resident();
    expect(
      await statusOf(reporter.post('reports', {...body, reason: ' '})),
    ).toBe(422);
    for (let count = 0; count < 20; count++) {
      await reporter.create('reports', body);
      await operator.delete(hiding);
    }
    expect(await statusOf(reporter.post('reports', body))).toBe(429);
  });

  it('leave the queue with a deleted item, then the database', async () => {
    const {village, operator, owner, ad, about, waiting} = await anAdvert();
    await reportBy(3, village, about);
    await owner.delete(`classifieds/${ad.id}`);
    expect([
      await operator.items('reports'),
      await operator.items('hidden-items'),
      await waiting(),
    ]).toEqual([[], [], 0]);

    await site.runJob('forget reports on deleted items');
    expect(
      await site.db
        .selectFrom('reports')
        .selectAll()
        .where('itemId', '=', ad.id)
        .execute(),
    ).toEqual([]);
  });

  it('hide a publisher’s announcement, but only queue the town hall’s', async () => {
    const village = await site.village();
    const entry = await village.entry();
    const news = {title: 'Coupure d’eau', body: 'Jeudi de 8 h à 12 h.'};
    const official = await village.operator.create('announcements', news);
    const other = await (
      await village.publisher(entry)
    ).create('announcements', {...news, entryId: entry.id});
    for (const {id} of [official, other]) {
      await reportBy(3, village, {itemType: 'announcement', itemId: id});
    }
    expect(await village.guest.items('announcements')).toMatchObject([
      {id: official.id},
    ]);
    expect((await village.operator.get('queues')).body.reports).toBe(2);
  });

  it('hide a deal too', async () => {
    const village = await site.village();
    const {id: entryId} = await village.entry();
    const {id} = await village.operator.create('deals', {
      entryId,
      title: 'Pain offert',
      validFrom: '2020-01-01',
      validTo: '2090-01-01',
    });
    await reportBy(3, village, {itemType: 'deal', itemId: id});
    expect(await village.guest.items('deals')).toEqual([]);
  });
});

describe('the operator', () => {
  it('hides with a reason, finds it again and restores it', async () => {
    const {operator, owner, ad, hiding, isListed} = await anAdvert();
    const phone = await listen(owner);
    await operator.put(hiding, {reason: 'Vente interdite'});
    await operator.put(hiding, {reason: 'Vente interdite'});
    expect(await isListed()).toBe(false);
    expect(await phone.received()).toMatchObject([
      {body: {en: `${ad.title} · Reason: Vente interdite`}},
    ]);
    expect(await operator.items('hidden-items')).toMatchObject([
      {itemId: ad.id, reason: 'Vente interdite'},
    ]);

    await operator.delete(hiding);
    expect([await isListed(), await operator.items('hidden-items')]).toEqual([
      true,
      [],
    ]);
    expect(await phone.received()).toMatchObject([
      {title: {en: 'Content restored by the town hall'}},
    ]);
  });

  it('gives the reason to the author alone, for as long as the item is hidden', async () => {
    const {village, operator, owner, hiding} = await anAdvert();
    await operator.put(hiding, {reason: 'Vente interdite'});
    expect((await owner.get(hiding)).body).toEqual({reason: 'Vente interdite'});
    expect(await statusOf((await village.resident()).get(hiding))).toBe(404);

    await operator.delete(hiding);
    expect(await statusOf(owner.get(hiding))).toBe(404);
  });

  it('closes the reports by setting a post’s status too', async () => {
    const {village, operator, ad, about, waiting} = await anAdvert();
    await reportBy(3, village, about);
    await operator.patch(`classifieds/${ad.id}`, {status: 'active'});
    expect([await waiting(), await operator.items('hidden-items')]).toEqual([
      0,
      [],
    ]);
  });

  it('has no power over a neighbour’s item, nor has its owner', async () => {
    const {village, operator, owner, about, hiding, isListed} =
      await anAdvert();
    const next = await site.village();
    await site.link(village, next);
    await reportBy(1, village, about);
    const [{id}] = await operator.items('reports');
    const attempts = async client => [
      await statusOf(client.get(`reports/${id}`)),
      await statusOf(client.patch(`reports/${id}`, {hidden: true})),
      await statusOf(client.delete(`reports/${id}`)),
      await statusOf(client.put(hiding, {})),
    ];

    expect(await attempts(next.operator)).toEqual([404, 404, 404, 404]);
    expect(await attempts(next.operator.in(village))).toEqual([
      403, 403, 403, 403,
    ]);
    expect(await attempts(owner)).toEqual([403, 403, 403, 403]);
    expect(
      await statusOf(next.operator.post('reports', {...about, reason: 'spam'})),
    ).toBe(404);
    expect([await next.operator.items('reports'), await isListed()]).toEqual([
      [],
      true,
    ]);
  });
});

describe('a message', () => {
  it('is disclosed alone, and only by its recipient', async () => {
    const village = await site.village();
    const {operator} = village;
    const {owner, finder, messages} = await startTalk(village);
    const {id} = await finder.create(messages, {body: 'Envoyez 50 €'});
    const body = {itemType: 'message', itemId: id, reason: 'scam'};
    for (const other of [operator, finder, await village.resident()]) {
      expect(await statusOf(other.post('reports', body))).toBe(404);
    }
    expect(await statusOf(operator.put(`hidden-items/message/${id}`, {}))).toBe(
      404,
    );

    await owner.create('reports', body);
    const queue = await operator.get('reports');
    expect(queue.body.items).toMatchObject([
      {item: {text: 'Envoyez 50 €', author: {id: finder.id}}},
    ]);
    expect(queue.text).not.toMatch(/chez moi|tigrée/);

    await operator.put(`hidden-items/message/${id}`, {});
    const seen = [
      await owner.items(messages),
      await owner.items('/me/conversations'),
      await (await listen(owner)).listed(),
    ];
    expect(seen[0][0]).toMatchObject({id, hidden: true});
    expect(JSON.stringify(seen)).not.toContain('Envoyez');
  });
});
