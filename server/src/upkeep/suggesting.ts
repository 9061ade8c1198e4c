import type {Entry} from '@village/contract/directory/entry';
import {DAY_MS} from '@village/contract/time/days';
import {
  CORRECTIONS_PER_DAY,
  differences,
  fieldsOf,
  needsOperator,
  type Correction,
  type CorrectionInput,
} from '@village/contract/upkeep/correction';
import {NOTHING_TO_CORRECT} from '@village/contract/upkeep/schemas';

import type {Caller} from '../accounts/caller';
import {operatorIdsOf, publisherIdsOf} from '../accounts/roles';
import {flag, type Trx} from '../db/tables';
import {spend} from '../db/throttle';
import {newId, now} from '../db/values';
import {invalid, tooFast} from '../http/refusals';
import {mustNotBeBarred} from '../moderation/bars';
import {notifyUsers} from '../notifications/notify';
import {toCorrection, waitingCorrections} from './store';

async function spendSuggestion(trx: Trx, author: Caller): Promise<void> {
  const allowance = {
    key: `corrections ${author.id}`,
    limit: CORRECTIONS_PER_DAY,
    windowMs: DAY_MS,
  };
  if (!(await spend(trx, allowance))) {
    throw tooFast({
      fr: `Vous avez déjà proposé ${CORRECTIONS_PER_DAY} corrections en 24 heures. Merci, et à demain !`,
      en: `You have suggested ${CORRECTIONS_PER_DAY} corrections in 24 hours. Thank you, and try again tomorrow.`,
    });
  }
}

/** The entry's publishers, or the town hall when it has none or they cannot decide. */
async function notifyDeciders(
  trx: Trx,
  entry: Entry,
  author: Caller,
  forOperator: boolean,
): Promise<void> {
  const publishers = forOperator ? [] : await publisherIdsOf(trx, entry.id);
  const hasPublishers = publishers.length > 0;
  await notifyUsers(
    trx,
    hasPublishers ? publishers : await operatorIdsOf(trx, entry.village),
    {
      village: entry.village,
      title: {fr: 'Correction proposée', en: 'Correction suggested'},
      body: entry.name,
      target: hasPublishers ? `entry:${entry.id}` : 'queue:corrections',
      authorId: author.id,
      replaces: true,
    },
  );
}

/** The same suggestion sent twice, as after a lost reply, is stored once. */
export async function suggestCorrection(
  trx: Trx,
  entry: Entry,
  author: Caller,
  input: CorrectionInput,
): Promise<Correction> {
  await mustNotBeBarred(trx, entry.village, author.id);
  const changes = differences(entry, input.changes);
  if (!input.note && fieldsOf(changes).length === 0) {
    throw invalid('note', NOTHING_TO_CORRECT);
  }
  const suggestion = {
    entryId: entry.id,
    authorId: author.id,
    changes: JSON.stringify(changes),
    note: input.note,
  };
  const stored = waitingCorrections(trx, entry.village).where(eb =>
    eb.and(suggestion),
  );
  if (!(await stored.executeTakeFirst())) {
    await spendSuggestion(trx, author);
    await trx
      .insertInto('corrections')
      .values({
        ...suggestion,
        id: newId(),
        village: entry.village,
        createdAt: now(),
        needsOperator: flag(needsOperator(changes)),
      })
      .execute();
    await notifyDeciders(trx, entry, author, needsOperator(changes));
  }
  return toCorrection(await stored.executeTakeFirstOrThrow());
}
