export const TARGET_TYPES = [
  'village',
  'entry',
  'event',
  'announcement',
  'deal',
  'poll',
  'lostfound',
  'classified',
  'conversation',
  'queue',
] as const;

export type TargetType = (typeof TARGET_TYPES)[number];

/** What a notification opens, such as `event:<id>`. */
export type Target = `${TargetType}:${string}`;

const SECTIONS: Record<Exclude<TargetType, 'village'>, string> = {
  entry: 'directory',
  event: 'events',
  announcement: 'announcements',
  deal: 'deals',
  poll: 'polls',
  lostfound: 'lostfound',
  classified: 'classifieds',
  conversation: 'messages',
  queue: 'console',
};

/** The link that opens a target, in a browser and in the phone app alike. */
export function pathOf(slug: string, target: Target): string {
  const [type, id] = target.split(':') as [TargetType, string];
  return type === 'village' ? `/${slug}` : `/${slug}/${SECTIONS[type]}/${id}`;
}
