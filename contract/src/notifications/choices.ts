import {
  defaultTopics,
  MAX_TOPICS,
  neighbourTopics,
  readTopic,
  TOPIC_KINDS,
  villageTopic,
  type Topic,
} from './topics';

/** A device's topics, kept as departures from its home village's defaults so that the home can change. */
export interface Choices {
  home: string | null;
  chosen: readonly Topic[];
  muted: readonly Topic[];
}

const defaultsOf = ({home}: Choices) => (home ? defaultTopics(home) : []);

export function activeTopics(choices: Choices): Topic[] {
  const defaults = defaultsOf(choices).filter(
    topic => !choices.muted.includes(topic),
  );
  return [...new Set([...defaults, ...choices.chosen])].slice(0, MAX_TOPICS);
}

export function switchTopics(
  choices: Choices,
  topics: readonly Topic[],
  on: boolean,
): Choices {
  const isDefault = (topic: Topic) => defaultsOf(choices).includes(topic);
  const others = (list: readonly Topic[]) =>
    list.filter(topic => !topics.includes(topic));
  return {
    home: choices.home,
    chosen: [
      ...others(choices.chosen),
      ...(on ? topics.filter(topic => !isDefault(topic)) : []),
    ],
    muted: [...others(choices.muted), ...(on ? [] : topics.filter(isDefault))],
  };
}

/**
 * Brings an account's topics to a device. A default that either has switched
 * off stays off; an account that never used this village has no say on them.
 */
export function joinAccount(choices: Choices, account: Topic[]): Choices {
  const defaults = defaultsOf(choices);
  const knowsHome = account.some(
    topic => readTopic(topic).village === choices.home,
  );
  const switchedOff = defaults.filter(
    topic => knowsHome && !account.includes(topic),
  );
  const switchedOn = account.filter(topic => !defaults.includes(topic));
  return switchTopics(
    switchTopics(choices, switchedOn, true),
    switchedOff,
    false,
  );
}

/** The other villages that the device gets news of, beyond single entries. */
export function followedSlugs({home, chosen}: Choices): string[] {
  const slugs = chosen
    .map(readTopic)
    .filter(({village, entryId}) => village !== home && !entryId)
    .map(({village}) => village);
  return [...new Set(slugs)];
}

export function switchVillage(
  choices: Choices,
  slug: string,
  on: boolean,
): Choices {
  const topics = on
    ? neighbourTopics(slug)
    : TOPIC_KINDS.map(kind => villageTopic(slug, kind));
  return switchTopics(choices, topics, on);
}
