import {API_PREFIX} from '@village/contract/api';
import escapeHtml from 'escape-html';

import type {Preview} from '../feature';
import type {Settings} from '../settings';
import type {VillageRecord} from '../villages/lookup';

const DESCRIPTION_LENGTH = 200;

interface Page {
  settings: Settings;
  origin: string;
  path: string;
  village?: VillageRecord;
  preview?: Preview;
}

/** What the screen at each path under a village reads at once, the same for everyone. */
const FIRST_READS = new Map([
  ['', '/home'],
  ['directory', '/entries'],
]);

/** These replies then travel while the script does, instead of one by one after it. */
function preloadsOf({slug}: VillageRecord, path: string): string[] {
  const screen = path.replace(/^\/[^/?]+\/?|\?.*/g, '');
  return ['', FIRST_READS.get(screen)]
    .filter(read => read !== undefined)
    .map(
      read =>
        `<link rel="preload" as="fetch" crossorigin href="${API_PREFIX}/villages/${slug}${read}">`,
    );
}

/** The title and tags that a messaging app reads without running the page. */
export function headOf({
  settings,
  origin,
  path,
  village,
  preview,
}: Page): string {
  const siteName = village?.name ?? 'Village';
  const title = preview?.title ?? siteName;
  const description = [...(preview?.description ?? village?.welcome ?? '')]
    .slice(0, DESCRIPTION_LENGTH)
    .join('');
  const image = preview?.imageUrl ?? village?.pictureUrl ?? '/icon-512.png';
  const meta = (
    attribute: string,
    name: string,
    content: string | undefined,
  ) =>
    content
      ? `<meta ${attribute}="${name}" content="${escapeHtml(content)}">`
      : '';
  return [
    `<title>${escapeHtml(title)}</title>`,
    meta('name', 'description', description),
    meta('property', 'og:site_name', siteName),
    meta('property', 'og:title', title),
    meta('property', 'og:description', description),
    meta('property', 'og:image', origin + image),
    meta('name', 'sentry-dsn', settings.sentryDsn),
    village
      ? `<link rel="manifest" href="/${village.slug}/manifest.webmanifest">`
      : '',
    ...(village ? preloadsOf(village, path) : []),
  ].join('');
}

export function manifestOf({slug, name}: VillageRecord): object {
  return {
    id: `/${slug}`,
    name,
    short_name: name,
    lang: 'fr',
    start_url: `/${slug}`,
    scope: '/',
    display: 'standalone',
    background_color: '#FFFFFF',
    theme_color: '#FFFFFF',
    icons: [192, 512].map(size => ({
      src: `/icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
    })),
  };
}
