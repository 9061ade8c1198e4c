import type {Context} from '../context';
import {features} from '../features';

/** The village of a link, and what the public may know of the item that it opens. */
export async function describePath(context: Context, path: string) {
  const [, slug, section = '', id] =
    /^\/([\w-]+)(?:\/([\w-]+)\/([\w-]+))?/.exec(path) ?? [];
  const village = slug ? await context.villages.find(slug) : undefined;
  const previews = new Map(
    features.flatMap(feature => Object.entries(feature.previews ?? {})),
  );
  const preview =
    village && id
      ? await previews.get(section)?.(context, village, id)
      : undefined;
  return {village, preview};
}
