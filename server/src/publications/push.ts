import type {Instant} from '@village/contract/api';
import type {Target} from '@village/contract/notifications/target';
import {entryTopic, villageTopic} from '@village/contract/notifications/topics';

import type {Caller} from '../accounts/caller';
import type {Trx} from '../db/tables';
import {notifyTopics} from '../notifications/notify';
import {spendPush} from '../notifications/quota';
import type {VillageRow} from '../villages/tables';

export interface News {
  entryId: string | null;
  entryName: string | null;
  title: string;
  target: Target;
  /** The village's topic that gets it, beside the entry's followers. */
  topic?: 'alerts' | 'events' | 'deals';
  usefulUntil?: Instant;
}

/** False when the publisher has no push left this week. */
export async function pushNews(
  trx: Trx,
  {slug, name}: VillageRow,
  caller: Caller,
  news: News,
): Promise<boolean> {
  const {entryId, entryName, title, target, topic, usefulUntil} = news;
  if (!(await spendPush(trx, caller))) {
    return false;
  }
  const topics = [
    ...(entryId ? [entryTopic({village: slug, id: entryId})] : []),
    ...(topic ? [villageTopic(slug, topic)] : []),
  ];
  const sender = entryName ?? {
    fr: `Mairie · ${name}`,
    en: `Town hall · ${name}`,
  };
  await notifyTopics(trx, topics, {
    village: slug,
    title: sender,
    body: title,
    target,
    usefulUntil,
  });
  return true;
}
