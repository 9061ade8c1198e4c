import {
  percentOf,
  phaseAt,
  type Poll,
  type PollOption,
} from '@village/contract/polls/poll';

import type {Caller} from '../accounts/caller';
import type {Db} from '../db/tables';
import {now} from '../db/values';
import {found} from '../http/refusals';
import type {PollRow} from './tables';

/** A poll that has not opened yet shows to the operator only. */
export function pollsFor(db: Db, village: string, caller?: Caller) {
  const polls = db
    .selectFrom('polls')
    .selectAll()
    .where('village', '=', village);
  return caller?.isOperator ? polls : polls.where('opensAt', '<=', now());
}

export function toPoll({createdAt, options, ...row}: PollRow): Poll {
  return {...row, options: JSON.parse(options), myOptionId: null};
}

/** When each poll of the village next opens or closes. */
export async function pollDeadlines(
  db: Db,
  village: string,
): Promise<string[]> {
  const pending = await db
    .selectFrom('polls')
    .select(['opensAt', 'closesAt'])
    .where('village', '=', village)
    .where('closesAt', '>=', now())
    .execute();
  return pending.flatMap(({opensAt, closesAt}) => [opensAt, closesAt]);
}

/** Each poll as this reader may see it: with its results once they have voted or it has closed. */
export async function presentPolls(
  db: Db,
  rows: PollRow[],
  caller: Caller | undefined,
): Promise<Poll[]> {
  if (rows.length === 0) {
    return [];
  }
  const votes = db.selectFrom('votes').where(
    'pollId',
    'in',
    rows.map(row => row.id),
  );
  const counts = await votes
    .select(eb => ['optionId', eb.fn.countAll<number>().as('count')])
    .groupBy(['pollId', 'optionId'])
    .execute();
  const own = caller
    ? await votes
        .select(['pollId', 'optionId'])
        .where('userId', '=', caller.id)
        .execute()
    : [];
  const tally = new Map(counts.map(({optionId, count}) => [optionId, count]));
  const votesFor = (option: PollOption) => tally.get(option.id) ?? 0;

  return rows.map(toPoll).map(poll => {
    const myOptionId =
      own.find(vote => vote.pollId === poll.id)?.optionId ?? null;
    const totalVotes = poll.options.reduce(
      (sum, option) => sum + votesFor(option),
      0,
    );
    const seen = {
      ...poll,
      myOptionId,
      locked: caller?.isOperator ? totalVotes > 0 : undefined,
    };
    if (!myOptionId && phaseAt(poll, Date.now()) !== 'closed') {
      return seen;
    }
    const options = poll.options.map(option => ({
      ...option,
      votes: votesFor(option),
      percent: percentOf(votesFor(option), totalVotes),
    }));
    return {...seen, options, totalVotes};
  });
}

export async function requirePoll(
  db: Db,
  village: string,
  id: string,
  caller: Caller | undefined,
): Promise<Poll> {
  const [poll] = await presentPolls(
    db,
    await pollsFor(db, village, caller).where('id', '=', id).execute(),
    caller,
  );
  return found(poll);
}
