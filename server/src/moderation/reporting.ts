import {
  REPORTERS_TO_HIDE,
  type ReportInput,
} from '@village/contract/moderation/report';
import {DAY_MS} from '@village/contract/time/days';

import type {Trx} from '../db/tables';
import {spend} from '../db/throttle';
import {newId, now} from '../db/values';
import {conflict, found, notFound, tooFast} from '../http/refusals';
import type {Item} from '../items';
import {barredIds} from './bars';
import {findSubject} from './findSubject';
import {hide} from './hiding';
import {tellOperators} from './notices';
import {reportsOn, type Subject} from './subject';
import type {ReportRow} from './tables';

const PER_DAY = 20;

async function check(trx: Trx, item: Item, reporterId: string): Promise<void> {
  if (item.hidden || (item.recipientId && item.recipientId !== reporterId)) {
    throw notFound();
  }
  if (item.ownerId === reporterId) {
    throw conflict('own_item', {
      fr: 'Vous ne pouvez pas signaler ce que vous avez publié.',
      en: 'You cannot report what you posted.',
    });
  }
  const key = `reports ${reporterId}`;
  if (!(await spend(trx, {key, limit: PER_DAY, windowMs: DAY_MS}))) {
    throw tooFast({
      fr: `Vous pouvez envoyer ${PER_DAY} signalements par jour.`,
      en: `You can send ${PER_DAY} reports a day.`,
    });
  }
}

async function hasEnoughReporters(
  trx: Trx,
  {key, item}: Subject,
): Promise<boolean> {
  const counted = await reportsOn(trx, key)
    .where(eb => eb.and({resolved: 0, overruled: 0}))
    .where('reporterId', 'is not', null)
    .where('reporterId', 'not in', barredIds(trx, item.village))
    .execute();
  return counted.length >= REPORTERS_TO_HIDE;
}

/** One report per person and item. Call it under the village's lock, so that the count holds. */
export async function fileReport(
  trx: Trx,
  village: string,
  reporterId: string,
  input: ReportInput,
): Promise<ReportRow> {
  const subject = found(await findSubject(trx, village, input));
  const {key, item} = subject;
  const waiting = await reportsOn(trx, key)
    .where(eb => eb.and({reporterId, resolved: 0}))
    .executeTakeFirst();
  if (waiting) {
    return waiting;
  }
  await check(trx, item, reporterId);

  const fresh = {reason: input.reason, resolved: 0, createdAt: now()} as const;
  const report = await trx
    .insertInto('reports')
    .values({...key, ...fresh, id: newId(), village, reporterId, overruled: 0})
    .onConflict(clash =>
      clash.columns(['itemId', 'itemType', 'reporterId']).doUpdateSet(fresh),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  const mustHide = !item.official && (await hasEnoughReporters(trx, subject));
  if (mustHide) {
    await hide(trx, subject, 'suspended');
  }
  await tellOperators(trx, subject, mustHide);
  return report;
}
