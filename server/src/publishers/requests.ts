import type {
  PublisherRequest,
  PublisherRequestInput,
} from '@village/contract/publishers/publisher';
import {DAY_MS} from '@village/contract/time/days';

import type {Caller} from '../accounts/caller';
import {operatorIdsOf} from '../accounts/roles';
import type {Db, Trx} from '../db/tables';
import {spend} from '../db/throttle';
import {newId, now} from '../db/values';
import {liveEntries, requireEntry} from '../entries/store';
import {conflict, found, notFound, tooFast} from '../http/refusals';
import {notifyUsers} from '../notifications/notify';
import {addMember} from './members';

const REQUESTS_PER_DAY = 10;

export function requestsOf(db: Db, village: string) {
  return liveEntries(db, village)
    .innerJoin(
      'publisherRequests as requests',
      'requests.entryId',
      'entries.id',
    )
    .where('requests.village', '=', village);
}

/** The operator sees all of the village's requests, and anyone else their own. */
export function requestsFor(db: Db, village: string, caller: Caller) {
  const requests = requestsOf(db, village)
    .innerJoin('users', 'users.id', 'requests.userId')
    .selectAll('requests')
    .select(['entries.name as entryName', 'users.displayName as userName']);
  return caller.isOperator
    ? requests
    : requests.where('requests.userId', '=', caller.id);
}

export async function requireRequest(
  db: Db,
  village: string,
  caller: Caller,
  id: string,
): Promise<PublisherRequest> {
  return found(
    await requestsFor(db, village, caller)
      .where('requests.id', '=', id)
      .executeTakeFirst(),
  );
}

async function checkRequest(
  trx: Trx,
  village: string,
  caller: Caller,
  entryId: string,
): Promise<void> {
  if (!(await requireEntry(trx, village, entryId)).active) {
    throw notFound();
  }
  if (caller.entryIds.includes(entryId)) {
    const text = {
      fr: 'Vous publiez déjà pour cette fiche.',
      en: 'You already publish for this entry.',
    };
    throw conflict('already_publisher', text, 'entryId');
  }
  const pending = await requestsOf(trx, village)
    .select('requests.id')
    .where(eb =>
      eb.and({
        'requests.userId': caller.id,
        'requests.entryId': entryId,
        'requests.status': 'pending',
      }),
    )
    .executeTakeFirst();
  if (pending) {
    const text = {
      fr: 'Votre demande attend déjà la réponse de la mairie.',
      en: 'Your request is already waiting for the town hall.',
    };
    throw conflict('already_requested', text, 'entryId');
  }
  if (
    !(await spend(trx, {
      key: `publisher requests ${caller.id}`,
      limit: REQUESTS_PER_DAY,
      windowMs: DAY_MS,
    }))
  ) {
    throw tooFast({
      fr: `Vous pouvez faire ${REQUESTS_PER_DAY} demandes par jour.`,
      en: `You can make ${REQUESTS_PER_DAY} requests a day.`,
    });
  }
}

export async function makeRequest(
  trx: Trx,
  village: string,
  caller: Caller,
  input: PublisherRequestInput,
): Promise<PublisherRequest> {
  await checkRequest(trx, village, caller, input.entryId);
  const id = newId();
  await trx
    .insertInto('publisherRequests')
    .values({
      ...input,
      id,
      village,
      userId: caller.id,
      status: 'pending',
      createdAt: now(),
    })
    .execute();
  const request = await requireRequest(trx, village, caller, id);
  await notifyUsers(trx, await operatorIdsOf(trx, village), {
    village,
    title: {fr: 'Demande d’accès', en: 'Publisher request'},
    body: {
      fr: `${request.userName} demande à publier pour ${request.entryName}.`,
      en: `${request.userName} asks to publish for ${request.entryName}.`,
    },
    target: 'queue:publisher-requests',
    authorId: caller.id,
    replaces: true,
  });
  return request;
}

export async function decide(
  trx: Trx,
  request: PublisherRequest,
  status: 'approved' | 'rejected',
): Promise<PublisherRequest> {
  const {id, village, entryId, entryName, userId} = request;
  if (request.status !== 'pending') {
    throw conflict('already_decided', {
      fr: 'Cette demande a déjà reçu une réponse.',
      en: 'This request has already been answered.',
    });
  }
  const decision = {status, decidedAt: now()};
  await trx
    .updateTable('publisherRequests')
    .set(decision)
    .where('id', '=', id)
    .execute();
  if (status === 'approved') {
    await addMember(trx, {village, entryId}, userId);
  }
  const body = {
    approved: {
      fr: 'La mairie a accepté votre demande : vous pouvez gérer cette fiche.',
      en: 'The town hall approved your request: you can manage this entry.',
    },
    rejected: {
      fr: 'La mairie n’a pas accepté votre demande d’accès.',
      en: 'The town hall did not approve your request.',
    },
  }[status];
  await notifyUsers(trx, [userId], {
    village,
    title: entryName,
    body,
    target: `entry:${entryId}`,
  });
  return {...request, ...decision};
}
