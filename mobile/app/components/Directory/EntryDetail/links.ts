const NETWORKS = {
  'facebook.com': 'Facebook',
  'instagram.com': 'Instagram',
  'youtube.com': 'YouTube',
  'tiktok.com': 'TikTok',
  'linkedin.com': 'LinkedIn',
  'x.com': 'X',
  'twitter.com': 'X',
  'bsky.app': 'Bluesky',
  'whatsapp.com': 'WhatsApp',
  'helloasso.com': 'HelloAsso',
};

const MAX_SHOWN_LENGTH = 40;

function bareLink(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/\/?([?#].*)?$/, '');
}

const hostOf = (url: string) => bareLink(url).replace(/\/.*/, '').toLowerCase();

/** A link as people would write it down; a long one shows only its site. */
export function shortLink(url: string): string {
  const link = bareLink(url);
  return link.length > MAX_SHOWN_LENGTH ? hostOf(url) : link;
}

/** The name of the social network that a link leads to. */
export function networkOf(url: string): string | undefined {
  const host = `.${hostOf(url)}`;
  return Object.entries(NETWORKS).find(([site]) =>
    host.endsWith(`.${site}`),
  )?.[1];
}
