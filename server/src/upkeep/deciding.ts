import type {Entry} from '@village/contract/directory/entry';

import {mustPublishFor, type Caller} from '../accounts/caller';
import type {Trx} from '../db/tables';
import {editEntry} from '../entries/editing';
import {forbidden, found} from '../http/refusals';
import {notifyUsers} from '../notifications/notify';
import {toCorrection, waitingCorrections} from './store';

/** Takes a correction out of the queue, for someone who may decide on it. */
export async function settleCorrection(
  trx: Trx,
  village: string,
  id: string,
  caller: Caller,
) {
  const row = found(
    await waitingCorrections(trx, village)
      .where('corrections.id', '=', id)
      .executeTakeFirst(),
  );
  mustPublishFor(caller, row.entryId);
  if (row.needsOperator && !caller.isOperator) {
    throw forbidden();
  }
  await trx.deleteFrom('corrections').where('id', '=', id).execute();
  return row;
}

export async function acceptCorrection(
  trx: Trx,
  village: string,
  id: string,
  caller: Caller,
): Promise<Entry> {
  const row = await settleCorrection(trx, village, id, caller);
  const {entryId, changes} = toCorrection(row);
  const entry = await editEntry(trx, {village, id: entryId}, caller, changes);
  await notifyUsers(trx, [row.authorId], {
    village,
    title: {
      fr: 'Merci pour votre correction',
      en: 'Thank you for your correction',
    },
    body: entry.name,
    target: entry.active ? `entry:${entryId}` : `village:${village}`,
    authorId: caller.id,
  });
  return entry;
}
