import {describe, expect, test} from 'vitest';

import {POST_TYPES} from '../../test/posts';
import {useSite} from '../../test/site';

const site = useSite();

describe.each(POST_TYPES)('$path', ({path, aPost, maxPhotos, quota}) => {
  test('a new post heads the list, and its owner’s posts in every village', async () => {
    const [home, away] = [await site.village(), await site.village()];
    const owner = await home.resident();
    const first = await owner.create(path, aPost());
    site.travel(1000);
    const second = await owner.create(path, aPost());
    site.travel(1000);
    const third = await owner.in(away).create(path, aPost());
    expect((await home.guest.items(path)).map(post => post.id)).toEqual([
      second.id,
      first.id,
    ]);
    expect(await owner.items('/me/posts')).toEqual([
      {...third, villageName: away.name},
      {...second, villageName: home.name},
      {...first, villageName: home.name},
    ]);
    expect((await away.guest.get(`${path}/${first.id}`)).status).toBe(404);
    expect((await home.guest.post(path, aPost())).status).toBe(401);
  });

  test.each([
    ['title', 3, 80],
    ['description', 10, 2000],
  ])('a %s has %i to %i characters once trimmed', async (field, min, max) => {
    const owner = await (await site.village()).resident();
    const faults = async length =>
      (await owner.post(path, aPost({[field]: ` ${'é'.repeat(length)} `}))).body
        .fields;
    expect(await faults(min - 1)).toHaveProperty(field);
    expect(await faults(min)).toBeUndefined();
    expect(await faults(max)).toBeUndefined();
    expect(await faults(max + 1)).toHaveProperty(field);
  });

  test(`it takes ${maxPhotos} photos, all its owner’s, and drops those edited out`, async () => {
    const village = await site.village();
    const owner = await village.resident();
    const photos = await Promise.all(
      Array.from({length: maxPhotos + 1}, () => owner.photo()),
    );
    expect((await owner.post(path, aPost({photos}))).status).toBe(422);
    const foreign = [await village.operator.photo()];
    expect((await owner.post(path, aPost({photos: foreign}))).status).toBe(422);

    const post = await owner.create(path, aPost({photos: photos.slice(1)}));
    expect(post.photos).toEqual(photos.slice(1));
    await owner.patch(`${path}/${post.id}`, {photos: [photos[2]]});
    expect((await village.guest.get(photos[1])).status).toBe(404);
    expect((await village.guest.get(photos[2])).status).toBe(200);
  });

  test('a phone is needed in phone mode, and forgotten in message mode', async () => {
    const village = await site.village();
    const owner = await village.resident();
    const phone = '06.39.98.00.01';
    for (const bad of [undefined, '', '12345']) {
      const {body} = await owner.post(
        path,
        aPost({contactMode: 'phone', phone: bad}),
      );
      expect(body.fields).toHaveProperty('phone');
    }
    expect((await owner.create(path, aPost({phone}))).phone).toBeNull();

    const {id} = await owner.create(path, aPost({contactMode: 'phone', phone}));
    const shown = async () =>
      (await village.guest.get(`${path}/${id}`)).body.phone;
    await owner.patch(`${path}/${id}`, {title: 'Autre titre'});
    expect(await shown()).toBe('0639980001');
    await owner.patch(`${path}/${id}`, {contactMode: 'message'});
    expect(await shown()).toBeNull();
    expect(
      (await owner.patch(`${path}/${id}`, {contactMode: 'phone'})).status,
    ).toBe(422);
  });

  test('an edit changes what it names, and takes a post back as it was read', async () => {
    const owner = await (await site.village()).resident();
    const post = await owner.create(
      path,
      aPost({photos: [await owner.photo()]}),
    );
    const description = `${post.description} Merci.`;
    const edited = (await owner.patch(`${path}/${post.id}`, {description}))
      .body;
    expect(edited).toEqual({...post, description});
    expect((await owner.patch(`${path}/${post.id}`, edited)).body).toEqual(
      edited,
    );
  });

  test('only its owner edits, renews or deletes it', async () => {
    const village = await site.village();
    const {id} = await (await village.resident()).create(path, aPost());
    for (const other of [await village.resident(), village.operator]) {
      const replies = [
        await other.patch(`${path}/${id}`, {title: 'Volé'}),
        await other.post(`${path}/${id}/renew`),
        await other.delete(`${path}/${id}`),
      ];
      expect(replies.map(reply => reply.status)).toEqual([403, 403, 403]);
    }
  });

  test('a retried post appears once, with what was typed last', async () => {
    const village = await site.village();
    const [owner, other] = [await village.resident(), await village.resident()];
    const body = aPost({requestId: 'try-1', photos: [await owner.photo()]});
    await Promise.all([1, 2, 3].map(() => owner.create(path, body)));
    await owner.create(path, {...body, title: 'Titre corrigé'});
    expect(await village.guest.items(path)).toMatchObject([
      {title: 'Titre corrigé', photos: body.photos},
    ]);
    await other.create(path, aPost({requestId: 'try-1'}));
    expect(await village.guest.items(path)).toHaveLength(2);
  });

  test(`an account has ${quota} at most, under simultaneous requests in two villages`, async () => {
    const villages = [await site.village(), await site.village()];
    const owner = await villages[0].resident();
    const replies = await Promise.all(
      Array.from({length: quota + 5}, (_, turn) =>
        owner.in(villages[turn % 2]).post(path, aPost()),
      ),
    );
    const refused = replies.filter(reply => reply.status !== 201);
    expect(refused.map(({status, body}) => [status, body.code])).toEqual(
      Array(5).fill([409, 'quota_reached']),
    );

    const [{id, village}] = await owner.items('/me/posts');
    await owner.delete(`/villages/${village}/${path}/${id}`);
    await owner.create(path, aPost());
  });
});
