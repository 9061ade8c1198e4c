export const TOPIC_KINDS = ['alerts', 'lostfound', 'events', 'deals'] as const;

export type TopicKind = (typeof TOPIC_KINDS)[number];

/** `<slug>:<kind>`, or `<slug>:entry:<id>` for the followers of an entry. */
export type Topic = `${string}:${TopicKind}` | `${string}:entry:${string}`;

export const MAX_TOPICS = 500;

export function villageTopic(slug: string, kind: TopicKind): Topic {
  return `${slug}:${kind}`;
}

export function entryTopic(entry: {village: string; id: string}): Topic {
  return `${entry.village}:entry:${entry.id}`;
}

/** What a device gets from its home village until its user chooses. */
export function defaultTopics(slug: string): Topic[] {
  return [villageTopic(slug, 'alerts'), villageTopic(slug, 'lostfound')];
}

/** What following another village brings. */
export function neighbourTopics(slug: string): Topic[] {
  return [villageTopic(slug, 'alerts'), villageTopic(slug, 'events')];
}

const TOPIC = new RegExp(
  `^[a-z0-9-]{1,60}:(?:${TOPIC_KINDS.join('|')}|entry:[\\w-]{1,64})$`,
);

export function isTopic(text: string): text is Topic {
  return TOPIC.test(text);
}

export function readTopic(topic: Topic): {village: string; entryId?: string} {
  const [village = '', , entryId] = topic.split(':');
  return {village, entryId};
}
