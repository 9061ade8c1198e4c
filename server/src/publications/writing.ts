import type {
  PublicationInput,
  PublicationType,
} from '@village/contract/publications/publication';
import {DAY_MS} from '@village/contract/time/days';

import {mustPublishFor, type Caller} from '../accounts/caller';
import {flag, type Trx} from '../db/tables';
import {spend} from '../db/throttle';
import {newId, now} from '../db/values';
import {requireEntry} from '../entries/store';
import {found, tooFast} from '../http/refusals';
import {withdrawNotifications} from '../notifications/withdraw';
import {attachPhoto, deletePhotos} from '../photos/store';
import type {VillageRecord} from '../villages/lookup';
import {pushNews} from './push';
import {
  findPublication,
  publicationsOf,
  targetOf,
  type StoredPublication,
} from './store';
import type {EventColumns} from './tables';

const PER_PUBLISHER_PER_DAY = 200;

export interface Writing {
  trx: Trx;
  type: PublicationType;
  village: VillageRecord;
  caller: Caller;
}

export type Draft = PublicationInput & {text: string; event?: EventColumns};

export async function ownPublication(
  {trx, type, village, caller}: Writing,
  id: string,
): Promise<StoredPublication> {
  const stored = found(
    await findPublication(trx, {type, village: village.slug, id}),
  );
  mustPublishFor(caller, stored.entryId);
  return stored;
}

async function pushOnce(
  {trx, village, caller}: Writing,
  stored: StoredPublication,
): Promise<boolean> {
  const {type, entryId, hidden, entryActive, overAt} = stored;
  const isWorthIt =
    !hidden && entryActive !== 0 && (overAt === null || overAt > now());
  const topic = type === 'event' ? 'events' : entryId ? undefined : 'alerts';
  return (
    isWorthIt &&
    pushNews(trx, village, caller, {
      ...stored,
      target: targetOf(stored),
      topic,
      usefulUntil: overAt ?? undefined,
    })
  );
}

/** It stays with its entry, and stays hidden if it was. */
export async function revise(
  writing: Writing,
  stored: StoredPublication,
  {title, text, event, push}: Draft,
): Promise<StoredPublication> {
  const {trx, caller} = writing;
  const holding = {
    village: stored.village,
    holder: targetOf(stored),
    by: caller.id,
    field: 'imageUrl',
    concealed: stored.hidden === 1,
  };
  const imageUrl = (await attachPhoto(trx, holding, event?.imageUrl)) ?? null;
  const changes = {title, text, ...event, imageUrl, updatedAt: now()};
  const pushSent =
    stored.pushSent ||
    flag(push === true && (await pushOnce(writing, {...stored, ...changes})));
  await trx
    .updateTable('publications')
    .set({...changes, pushSent})
    .where('id', '=', stored.id)
    .execute();
  return {...stored, ...changes, pushSent};
}

async function insertBlank(
  {trx, type, village: {slug}, caller}: Writing,
  draft: Draft,
): Promise<string> {
  // A publisher of one entry need not name it.
  const onlyEntry =
    !caller.isOperator && caller.entryIds.length === 1
      ? caller.entryIds[0]
      : null;
  const {entryId = onlyEntry ?? null, title, text, requestId} = draft;
  mustPublishFor(caller, entryId);
  if (entryId) {
    await requireEntry(trx, slug, entryId);
  }
  if (
    !caller.isOperator &&
    !(await spend(trx, {
      key: `publications ${caller.id}`,
      limit: PER_PUBLISHER_PER_DAY,
      windowMs: DAY_MS,
    }))
  ) {
    throw tooFast({
      fr: `Vous pouvez publier ${PER_PUBLISHER_PER_DAY} fois par jour.`,
      en: `You can publish ${PER_PUBLISHER_PER_DAY} times a day.`,
    });
  }
  const id = newId();
  const origin = {
    id,
    type,
    village: slug,
    entryId,
    authorId: caller.id,
    requestId,
  };
  await trx
    .insertInto('publications')
    .values({
      ...origin,
      title,
      text,
      hidden: 0,
      pushSent: 0,
      createdAt: now(),
      updatedAt: now(),
    })
    .execute();
  return id;
}

/** A retry revises what its first try published. */
export async function publish(
  writing: Writing,
  draft: Draft,
): Promise<StoredPublication> {
  const {trx, type, village, caller} = writing;
  const firstTry = draft.requestId
    ? await publicationsOf(trx, type, [village.slug])
        .where('publications.authorId', '=', caller.id)
        .where('publications.requestId', '=', draft.requestId)
        .executeTakeFirst()
    : undefined;
  const id = firstTry?.id ?? (await insertBlank(writing, draft));
  return revise(writing, await ownPublication(writing, id), draft);
}

export async function erase(
  trx: Trx,
  publication: Pick<StoredPublication, 'type' | 'id'>,
): Promise<void> {
  await deletePhotos(trx, [targetOf(publication)]);
  await withdrawNotifications(trx, targetOf(publication));
  await trx
    .deleteFrom('publications')
    .where('id', '=', publication.id)
    .execute();
}
