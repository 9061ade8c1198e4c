/** What the operator may point a push at. */
export const PUSH_TARGET_TYPES = [
  'event',
  'announcement',
  'entry',
  'deal',
  'poll',
  'lostfound',
] as const;

export type PushTargetType = (typeof PUSH_TARGET_TYPES)[number];

export type TargetType =
  PushTargetType | 'village' | 'classified' | 'conversation' | 'queue';

/** What a notification opens, such as `event:<id>`. */
export type Target = `${TargetType}:${string}`;

/** The segment of a link that follows the village's slug. */
export const SECTIONS: Record<Exclude<TargetType, 'village'>, string> = {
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

export function readTarget(target: Target): {type: TargetType; id: string} {
  const [type, id] = target.split(':') as [TargetType, string];
  return {type, id};
}

/** The link that opens a target, in a browser and in the phone app alike. */
export function pathOf(slug: string, target: Target): string {
  const {type, id} = readTarget(target);
  return type === 'village' ? `/${slug}` : `/${slug}/${SECTIONS[type]}/${id}`;
}

/** Where a tap leads: with no target, to the list that holds the whole text. */
export function pathToOpen(notification: {
  village: string;
  target: Target | null;
}): string {
  const {village, target} = notification;
  return target ? pathOf(village, target) : `/${village}/notifications`;
}

export function topicsPath(slug: string): string {
  return `/${slug}/topics`;
}
