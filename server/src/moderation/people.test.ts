import {describe, expect, it} from 'vitest';

import {listen} from '../../test/device';
import {aFoundCat, aLostCat, anAd, postReport} from '../../test/posts';
import {useSite} from '../../test/site';
import {inbox, startTalk, statusOf} from '../../test/talk';

const site = useSite();
const aSighting = () => ({
  seenAt: new Date().toISOString(),
  place: 'Au lavoir',
});

describe('a block', () => {
  it('stops messages and sightings both ways until it is lifted', async () => {
    const village = await site.village();
    const {owner, finder, post, url, messages} = await startTalk(village);
    const other = await finder.create('lostfound', aLostCat());
    const attempts = async () => [
      await statusOf(owner.post(messages, {body: 'Bonjour'})),
      await statusOf(finder.post(messages, {body: 'Bonjour'})),
      await statusOf(
        owner.post(inbox, {
          itemType: 'lostfound',
          itemId: other.id,
          body: 'Bonjour',
        }),
      ),
      await statusOf(
        owner.post(`lostfound/${other.id}/sightings`, aSighting()),
      ),
      await statusOf(finder.post(`${post.url}/sightings`, aSighting())),
    ];

    await owner.put(`/me/blocks/${finder.id}`);
    await finder.delete(`/me/blocks/${owner.id}`);
    expect(await attempts()).toEqual(Array(5).fill(403));
    expect(await owner.items(inbox)).toHaveLength(1);
    expect((await owner.get(url)).body.closedBy).toBe('ownBlock');
    expect(await owner.items('/me/blocks')).toEqual([
      {
        id: finder.id,
        displayName: expect.any(String),
        since: expect.any(String),
      },
    ]);
    expect(await finder.items('/me/blocks')).toEqual([]);

    await owner.delete(`/me/blocks/${finder.id}`);
    expect(await attempts()).toEqual(Array(5).fill(201));
  });

  it('keeps the two out of each other’s matches and match alerts', async () => {
    const village = await site.village();
    const lost = await postReport(village, aLostCat());
    const finder = await village.resident();
    await lost.owner.put(`/me/blocks/${finder.id}`);
    const found = await finder.create('lostfound', aFoundCat());

    expect(await lost.owner.items(`${lost.url}/matches`)).toEqual([]);
    expect(await finder.items(`lostfound/${found.id}/matches`)).toEqual([]);
    expect(await (await listen(lost.owner)).listed()).toEqual([]);
    await lost.owner.delete(`/me/blocks/${finder.id}`);
    expect(await lost.owner.items(`${lost.url}/matches`)).toMatchObject([
      {id: found.id},
    ]);
  });

  it('is refused on oneself or on nobody', async () => {
    const user = await (await site.village()).resident();
    expect(await statusOf(user.put(`/me/blocks/${user.id}`))).toBe(409);
    expect(await statusOf(user.put('/me/blocks/nobody'))).toBe(404);
  });
});

describe('a bar', () => {
  it('stops posts, edits, sightings, corrections and messages until it is lifted', async () => {
    const village = await site.village();
    const {finder, post, url, messages} = await startTalk(village);
    const ad = await finder.create('classifieds', anAd());
    const entry = await village.entry();
    const attempts = async () => [
      await statusOf(finder.post('lostfound', aFoundCat())),
      await statusOf(finder.post('classifieds', anAd())),
      await statusOf(finder.post(`${post.url}/sightings`, aSighting())),
      await statusOf(
        finder.post(`entries/${entry.id}/corrections`, {
          note: 'Fermé le lundi',
        }),
      ),
      await statusOf(finder.post(messages, {body: 'Bonjour'})),
      await statusOf(
        finder.patch(`classifieds/${ad.id}`, {title: 'Autre titre'}),
      ),
      await statusOf(finder.post(`classifieds/${ad.id}/renew`)),
    ];

    await village.operator.put(`bars/${finder.id}`);
    expect(await attempts()).toEqual(Array(7).fill(403));
    expect((await finder.get(url)).body.closedBy).toBe('bar');
    expect(await village.operator.items('bars')).toEqual([
      {
        id: finder.id,
        displayName: expect.any(String),
        since: expect.any(String),
      },
    ]);

    await village.operator.delete(`bars/${finder.id}`);
    expect(await attempts()).toEqual([201, 201, 201, 201, 201, 200, 409]);
  });

  it('holds in its own village only, and lets one resolve and delete', async () => {
    const [here, there] = [await site.village(), await site.village()];
    const {owner, url} = await postReport(here, aLostCat());
    await here.operator.put(`bars/${owner.id}`);
    await there.operator.delete(`bars/${owner.id}`);

    await owner.in(there).create('classifieds', anAd());
    expect(await there.operator.items('bars')).toEqual([]);
    expect(await statusOf(owner.patch(url, {status: 'resolved'}))).toBe(200);
    expect(await statusOf(owner.patch(url, {status: 'open'}))).toBe(403);
    expect(await statusOf(owner.delete(url))).toBe(204);
  });

  it('is the operator’s alone, and spares operators', async () => {
    const village = await site.village();
    const resident = await village.resident();
    expect(await statusOf(resident.put(`bars/${resident.id}`))).toBe(403);
    expect(await statusOf(resident.get('bars'))).toBe(403);
    expect(
      await statusOf(village.operator.put(`bars/${village.operator.id}`)),
    ).toBe(409);
  });
});
