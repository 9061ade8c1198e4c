import type {SightingInput} from '@village/contract/lostfound/sighting';
import {DAY_MS, MINUTE_MS} from '@village/contract/time/days';

import type {Caller} from '../accounts/caller';
import type {Trx} from '../db/tables';
import {spend} from '../db/throttle';
import {newId, now} from '../db/values';
import {conflict, invalid, tooFast} from '../http/refusals';
import {mustNotBeBarred} from '../moderation/bars';
import {mustNotBeBlocked} from '../moderation/blocks';
import {notifyUsers} from '../notifications/notify';
import {attachPhoto} from '../photos/store';
import {isCurrent, targetOf} from '../posts/store';
import type {ReportRow} from '../posts/tables';
import {maskChips} from './chips';
import {storedProfile} from './rows';
import {recountSightings, sightingHolder} from './sightingStore';
import type {SightingRow} from './tables';

const PER_DAY = 10;
/** A phone's clock may run ahead. */
const CLOCK_SLACK_MS = 10 * MINUTE_MS;

async function check(
  trx: Trx,
  report: ReportRow,
  caller: Caller,
  {seenAt}: SightingInput,
): Promise<void> {
  await mustNotBeBarred(trx, report.village, caller.id);
  await mustNotBeBlocked(trx, caller.id, report.ownerId);
  if (report.kind !== 'lost' || !isCurrent(report)) {
    throw conflict('not_searched_for', {
      fr: 'Aucune recherche n’est en cours pour cette annonce.',
      en: 'Nobody is searching for this.',
    });
  }
  if (seenAt > now(CLOCK_SLACK_MS)) {
    throw invalid('seenAt', {
      fr: 'Ce moment n’est pas encore passé.',
      en: 'This time is still to come.',
    });
  }
  const key = `sightings ${caller.id}`;
  if (!(await spend(trx, {key, limit: PER_DAY, windowMs: DAY_MS}))) {
    throw tooFast({
      fr: `Vous pouvez envoyer ${PER_DAY} témoignages par jour.`,
      en: `You can send ${PER_DAY} sightings a day.`,
    });
  }
}

function findFirstTry(
  trx: Trx,
  filter: Pick<SightingRow, 'reportId' | 'authorId' | 'requestId'>,
) {
  return trx
    .selectFrom('sightings')
    .selectAll()
    .where(eb => eb.and(filter))
    .executeTakeFirst();
}

export async function addSighting(
  trx: Trx,
  report: ReportRow,
  caller: Caller,
  input: SightingInput,
): Promise<SightingRow> {
  const {seenAt, place, note = '', requestId = null} = input;
  const origin = {reportId: report.id, authorId: caller.id, requestId};
  const first = requestId && (await findFirstTry(trx, origin));
  if (first) {
    return first;
  }
  await check(trx, report, caller, input);
  const {village} = report;
  const id = newId();
  const holding = {
    village,
    holder: sightingHolder(id),
    by: caller.id,
    field: 'photoUrl',
    concealed: true,
  };
  const row = {
    ...origin,
    id,
    village,
    seenAt,
    place,
    note,
    photoUrl: (await attachPhoto(trx, holding, input.photoUrl)) ?? null,
    createdAt: now(),
  };
  await trx.insertInto('sightings').values(row).execute();
  await recountSightings(trx, report.id);
  await notifyUsers(trx, [report.ownerId], {
    village,
    target: targetOf(report),
    authorId: caller.id,
    title: {fr: 'Nouveau témoignage', en: 'New sighting'},
    body: `${report.title} · ${maskChips(place, storedProfile(report).chips)}`,
  });
  return row;
}
