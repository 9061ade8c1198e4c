import {DAY_MS, MINUTE_MS} from '@village/contract/time/days';
import {describe, expect, it} from 'vitest';

import {listen} from '../../test/device';
import {anAd} from '../../test/posts';
import {PASSWORD, useSite} from '../../test/site';
import {inbox, startTalk, statusOf} from '../../test/talk';

const site = useSite();
const unreadOf = async client =>
  (await client.get(`${inbox}/unread`)).body.count;
const bodiesOf = async (client, url) =>
  (await client.items(url)).map(one => one.body);

describe('a conversation', () => {
  it('goes both ways, and counts what each has not read', async () => {
    const {owner, finder, url, messages, post} = await startTalk(
      await site.village(),
    );
    const second = await finder.create(messages, {body: 'Elle va bien.'});
    expect(await owner.items(inbox)).toMatchObject([
      {
        itemTitle: post.title,
        other: {id: finder.id},
        unread: 2,
        lastMessage: second,
      },
    ]);
    await owner.post(`${url}/read`, {upTo: second.createdAt});
    await owner.create(messages, {body: 'J’arrive !'});

    expect([await unreadOf(owner), await unreadOf(finder)]).toEqual([0, 1]);
    expect(await bodiesOf(finder, messages)).toEqual([
      'J’arrive !',
      'Elle va bien.',
      'Elle est chez moi.',
    ]);
  });

  it('is one per item and person, also under simultaneous requests', async () => {
    const village = await site.village();
    const {owner, about} = await startTalk(village);
    const other = await village.resident();
    await Promise.all(
      ['a', 'b', 'c', 'd'].map(body => other.create(inbox, {...about, body})),
    );
    const ad = await owner.create('classifieds', anAd());
    await other.create(inbox, {
      itemType: 'classified',
      itemId: ad.id,
      body: 'Libre ?',
    });

    expect((await owner.items(inbox)).map(one => one.unread)).toEqual([
      1, 4, 1,
    ]);
    expect(await owner.items(`${inbox}?itemId=${ad.id}`)).toHaveLength(1);
  });

  it('stores a retry once, and a corrected one as well', async () => {
    const {finder, messages, about} = await startTalk(await site.village());
    const tried = {body: 'À 18 h', requestId: 'r1'};
    await Promise.all([
      finder.create(messages, tried),
      finder.create(messages, tried),
      finder.create(inbox, {...about, ...tried}),
    ]);
    await finder.create(messages, {...tried, body: 'À 19 h'});
    expect(await bodiesOf(finder, messages)).toEqual([
      'À 19 h',
      'À 18 h',
      'Elle est chez moi.',
    ]);
  });

  it('keeps one notification, cleared only when all is read', async () => {
    const {owner, finder, url, messages, conversation} = await startTalk(
      await site.village(),
    );
    const phone = await listen(owner);
    const last = await finder.create(messages, {body: 'Elle a mangé.'});
    await owner.post(`${url}/read`, {upTo: conversation.lastMessage.createdAt});
    expect(await phone.listed()).toMatchObject([
      {
        target: `conversation:${conversation.id}`,
        body: {fr: 'Elle a mangé.'},
        readAt: null,
      },
    ]);
    expect(await unreadOf(owner)).toBe(1);

    await owner.post(`${url}/read`, {upTo: last.createdAt});
    expect(await phone.listed()).toMatchObject([{readAt: expect.any(String)}]);
  });

  it('pages in order, and refuses the 61st message in ten minutes', async () => {
    const {owner, finder, messages} = await startTalk(await site.village());
    site.setTime(new Date().toISOString());
    for (let count = 2; count <= 60; count++) {
      await finder.create(messages, {body: `${count}`});
    }
    expect(await statusOf(finder.post(messages, {body: '61'}))).toBe(429);

    const first = (await owner.get(messages)).body;
    const rest = await owner.items(`${messages}?cursor=${first.nextCursor}`);
    expect([...first.items, ...rest].map(one => one.body).slice(0, -1)).toEqual(
      Array.from({length: 59}, (_, index) => `${60 - index}`),
    );
    site.travel(11 * MINUTE_MS);
    await finder.create(messages, {body: '61'});
  });

  it('cannot be started 21 times a day', async () => {
    const village = await site.village();
    const writer = await village.resident();
    const statuses = [];
    for (const count of [7, 7, 7]) {
      const seller = await village.resident();
      for (let index = 0; index < count; index++) {
        const {id} = await seller.create('classifieds', anAd());
        statuses.push(
          await statusOf(
            writer.post(inbox, {itemType: 'classified', itemId: id, body: '?'}),
          ),
        );
      }
    }
    expect(statuses).toEqual([...Array(20).fill(201), 429]);
  });

  it('refuses a guest, the owner, a wrong type and a blank or long text', async () => {
    const village = await site.village();
    const {owner, finder, about, messages} = await startTalk(village);
    const first = {...about, body: 'Bonjour'};
    expect(await statusOf(village.guest.post(inbox, first))).toBe(401);
    expect(await statusOf(owner.post(inbox, first))).toBe(409);
    expect(
      await statusOf(finder.post(inbox, {...first, itemType: 'classified'})),
    ).toBe(404);
    expect(await statusOf(finder.post(messages, {body: '  '}))).toBe(422);
    expect(
      await statusOf(finder.post(messages, {body: 'é'.repeat(2001)})),
    ).toBe(422);
    await finder.create(messages, {body: 'é'.repeat(2000)});
  });
});

describe('privacy', () => {
  it('shows a conversation to nobody else, not even the operator', async () => {
    const village = await site.village();
    const {url, messages, conversation} = await startTalk(village);
    for (const outsider of [village.operator, await village.resident()]) {
      expect(await outsider.items(inbox)).toEqual([]);
      expect([
        await statusOf(outsider.get(url)),
        await statusOf(outsider.get(messages)),
        await statusOf(outsider.post(messages, {body: 'Bonjour'})),
        await statusOf(
          outsider.post(`${url}/read`, {
            upTo: conversation.lastMessage.createdAt,
          }),
        ),
      ]).toEqual([404, 404, 404, 404]);
    }
  });

  it('gives no e-mail address in a reply or a notification', async () => {
    const {owner, finder, url, messages} = await startTalk(
      await site.village(),
    );
    await owner.create(messages, {body: 'Merci'});
    for (const client of [owner, finder]) {
      const seen = [
        await client.items(inbox),
        (await client.get(url)).body,
        await client.items(messages),
        await (await listen(client)).listed(),
      ];
      expect(JSON.stringify(seen)).toContain('Merci');
      expect(JSON.stringify(seen)).not.toContain('@');
    }
  });
});

describe('what a conversation outlives', () => {
  it.each([
    [
      'resolved',
      'over',
      409,
      ({post}) => post.owner.patch(post.url, {status: 'resolved'}),
    ],
    [
      'hidden',
      'gone',
      404,
      ({post, village}) => village.operator.patch(post.url, {status: 'hidden'}),
    ],
    ['deleted', 'gone', 404, ({post}) => post.owner.delete(post.url)],
  ])(
    'a %s post, about which no new one starts',
    async (_, itemState, refusal, end) => {
      const village = await site.village();
      const {post, owner, finder, url, messages, about} =
        await startTalk(village);
      await end({post, village});

      await owner.create(messages, {body: 'Merci'});
      await finder.create(messages, {body: 'De rien'});
      expect((await finder.get(url)).body).toMatchObject({
        itemState,
        itemTitle: post.title,
        closedBy: null,
      });
      const late = await village.resident();
      expect(
        await statusOf(late.post(inbox, {...about, body: 'Et moi ?'})),
      ).toBe(refusal);
    },
  );

  it('the link between two villages, in one inbox', async () => {
    const [here, there] = [await site.village(), await site.village()];
    await site.link(here, there);
    const {finder, messages} = await startTalk(there, await here.resident());
    await startTalk(here, finder);
    expect(await statusOf(here.operator.delete(`links/${there.slug}`))).toBe(
      204,
    );

    await finder.create(messages, {body: 'Toujours là'});
    expect((await finder.items(inbox)).map(one => one.village)).toEqual([
      there.slug,
      here.slug,
    ]);
  });

  it('not the account of either person', async () => {
    const {owner, finder, conversation} = await startTalk(await site.village());
    expect(await statusOf(finder.delete('/me', {password: PASSWORD}))).toBe(
      204,
    );

    expect(await owner.items(inbox)).toEqual([]);
    expect(await (await listen(owner)).listed()).toEqual([]);
    expect(
      await site.db
        .selectFrom('messages')
        .selectAll()
        .where('conversationId', '=', conversation.id)
        .execute(),
    ).toEqual([]);
  });

  it('not a year of silence', async () => {
    const {owner, messages} = await startTalk(await site.village());
    site.travel(364 * DAY_MS);
    await site.runJob('purge silent conversations');
    expect(await owner.items(messages)).toHaveLength(1);
    site.travel(2 * DAY_MS);
    await site.runJob('purge silent conversations');
    expect(await owner.items(inbox)).toEqual([]);
  });
});
