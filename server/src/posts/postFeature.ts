import {POST_RULES} from '@village/contract/posts/post';

import type {Feature, Preview} from '../feature';
import {itemKindOf} from './item';
import type {PostKind} from './kind';
import {photosOf} from './present';
import {postRoutes} from './routes';
import {findPost, isRunning} from './store';
import type {PostRow} from './tables';

function previewOf(row: PostRow): Preview {
  const imageUrl = photosOf(row)[0] ?? null;
  if (isRunning(row)) {
    return {title: row.title, description: row.description, imageUrl};
  }
  const state = row.resolvedAt ? 'résolue' : 'expirée';
  return {
    title: `Annonce ${state} : ${row.title}`,
    description: 'Cette annonce n’est plus d’actualité.',
    imageUrl,
  };
}

/** The routes, link preview and moderation that every type of post has. */
export function postFeature(
  kind: PostKind,
  ...ownRoutes: NonNullable<Feature['routes']>[]
): Feature {
  const {type} = kind;
  return {
    routes(api, context) {
      postRoutes(api, context, kind);
      ownRoutes.forEach(register => register(api, context));
    },
    items: {[type]: itemKindOf(type)},
    previews: {
      async [POST_RULES[type].path]({db}, {slug}, id) {
        const row = await findPost(db, {type, village: slug, id});
        return row && !row.hidden ? previewOf(row) : undefined;
      },
    },
  };
}
