import type {Server} from '../../e2e/support/server';
import type {Stage} from '../Stage';
import {
  HOME,
  HOME_DRAWING,
  INVITING,
  LINKED,
  OUTSIDE,
  SLUGS,
  VILLAGES,
} from '../data/villages';

export async function addVillages(
  stage: Stage,
  server: Server,
  password: string,
) {
  await Promise.all(
    SLUGS.map(async slug => {
      const {place, operator: email} = VILLAGES[slug];
      const options = Object.entries(place).map(
        ([name, value]) => `--${name}=${value}`,
      );
      await server.cli(['create', slug, ...options]);
      await server.cli(['operator', slug, email], `${password}\n`);
      const body = {email, password};
      stage.enter(slug, await stage.api.call('POST /auth/sign-in', {body}));
    }),
  );
}

export async function describeVillages(stage: Stage) {
  for (const slug of SLUGS) {
    await stage
      .townHall(slug)
      .call('PATCH /villages/:slug', VILLAGES[slug].profile);
  }
  const townHall = stage.townHall();
  const pictureUrl = await townHall.upload(HOME_DRAWING);
  await townHall.call('PATCH /villages/:slug', {pictureUrl});
}

export async function linkVillages(stage: Stage) {
  await stage.api.cli('link', HOME, ...LINKED);
  await stage
    .townHall(INVITING)
    .call('PUT /villages/:slug/links/:otherSlug', undefined, {otherSlug: HOME});
  await stage.townHall().call('POST /villages/:slug/outside-villages', OUTSIDE);
}
