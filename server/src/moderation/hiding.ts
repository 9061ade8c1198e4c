import {isListed, tally} from '@village/contract/moderation/reasons';
import type {Decision} from '@village/contract/moderation/report';

import type {Trx} from '../db/tables';
import {newId, now} from '../db/values';
import {tellOwner} from './notices';
import {reportsOn, type Subject} from './subject';

/** Never a reporter's own words, which could tell the author who they are. */
async function mostGivenReason(
  trx: Trx,
  {key}: Subject,
): Promise<string | null> {
  const reports = await reportsOn(trx, key).where('resolved', '=', 0).execute();
  const listed = reports.map(report => report.reason).filter(isListed);
  return tally(listed)[0]?.reason ?? null;
}

/** `suspended` is the reporters' doing, and waits for the operator. */
export async function hide(
  trx: Trx,
  subject: Subject,
  news: 'suspended' | 'hidden',
  given?: string,
): Promise<void> {
  const {key, kind, item} = subject;
  const reason = given ?? (await mostGivenReason(trx, subject));
  await kind.setHidden(trx, item, true);
  await trx
    .insertInto('hiddenItems')
    .values({
      ...key,
      id: newId(),
      village: item.village,
      reason,
      createdAt: now(),
    })
    .onConflict(clash =>
      clash.columns(['itemId', 'itemType']).doUpdateSet({reason}),
    )
    .execute();
  await tellOwner(trx, subject, news, reason);
}

async function restore(trx: Trx, subject: Subject): Promise<void> {
  const {key, kind, item} = subject;
  await kind.setHidden(trx, item, false);
  await trx
    .deleteFrom('hiddenItems')
    .where(eb => eb.and(key))
    .execute();
  await tellOwner(trx, subject, 'restored');
}

/** The operator's word on an item, which closes its reports. Saying it twice changes nothing. */
export async function decide(
  trx: Trx,
  subject: Subject,
  {hidden = subject.item.hidden, reason}: Decision,
): Promise<void> {
  const {key, item} = subject;
  const waiting = await reportsOn(trx, key)
    .where('resolved', '=', 0)
    .executeTakeFirst();
  if (hidden && (!item.hidden || waiting)) {
    await hide(trx, subject, 'hidden', reason);
  } else if (!hidden && item.hidden) {
    await restore(trx, subject);
  }
  await trx
    .updateTable('reports')
    .set({resolved: 1, overruled: hidden ? undefined : 1})
    .where(eb => eb.and(key))
    .execute();
}
