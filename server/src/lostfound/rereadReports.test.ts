import {expect, test} from 'vitest';

import {useSite} from '../../test/site';

const site = useSite();

test('a report read with an older vocabulary is read again, and keeps its chip', async () => {
  const owner = await (await site.village()).resident();
  const {id} = await owner.create('lostfound', {
    kind: 'lost',
    category: 'animal',
    title: 'Matou roux',
    description: 'Disparu depuis dimanche.',
    contactMode: 'message',
    chip: '250269600000001',
  });
  const {profile} = await site.db
    .selectFrom('posts')
    .select('profile')
    .executeTakeFirstOrThrow();
  await site.db
    .updateTable('posts')
    .set({profile: JSON.stringify({...JSON.parse(profile), subject: null})})
    .execute();

  await site.runJob('reread-reports');

  expect((await owner.get(`lostfound/${id}`)).body).toMatchObject({
    subject: 'cat',
    chip: '250269600000001',
  });
});
