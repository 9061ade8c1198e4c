import {phaseAt, type Poll, type PollInput} from '@village/contract/polls/poll';
import {pollSchema} from '@village/contract/polls/schemas';

import type {Trx} from '../db/tables';
import {newId, now} from '../db/values';
import {conflict, found, invalid, validated} from '../http/refusals';
import {toPoll} from './store';

const labelsOf = ({options}: PollInput) =>
  JSON.stringify(options.map(option => option.label));

const newOptions = ({options}: PollInput) =>
  JSON.stringify(options.map(({label}) => ({id: newId(), label})));

export async function createPoll(
  trx: Trx,
  village: string,
  createdBy: string,
  input: PollInput,
): Promise<string> {
  const id = newId();
  await trx
    .insertInto('polls')
    .values({
      ...input,
      options: newOptions(input),
      id,
      village,
      createdBy,
      createdAt: now(),
    })
    .execute();
  return id;
}

export async function editPoll(
  trx: Trx,
  poll: Poll,
  changes: Partial<PollInput>,
): Promise<void> {
  const edited = validated<PollInput>(pollSchema, {...poll, ...changes});
  const hasNewOptions = labelsOf(edited) !== labelsOf(poll);
  if (hasNewOptions && poll.locked) {
    const text = {
      fr: 'Quelqu’un a déjà voté : les réponses ne peuvent plus changer.',
      en: 'Someone has already voted, so the options can no longer change.',
    };
    throw conflict('poll_has_votes', text, 'options');
  }
  await trx
    .updateTable('polls')
    .set({...edited, options: hasNewOptions ? newOptions(edited) : undefined})
    .where('id', '=', poll.id)
    .execute();
}

interface Ballot {
  village: string;
  pollId: string;
  userId: string;
  optionId: string;
}

export async function castVote(trx: Trx, ballot: Ballot): Promise<void> {
  const row = await trx
    .selectFrom('polls')
    .selectAll()
    .where('village', '=', ballot.village)
    .where('id', '=', ballot.pollId)
    .executeTakeFirst();
  const poll = toPoll(found(row));
  if (phaseAt(poll, Date.now()) !== 'open') {
    throw conflict('poll_not_open', {
      fr: 'Ce sondage n’est pas ouvert.',
      en: 'This poll is not open.',
    });
  }
  if (!poll.options.some(option => option.id === ballot.optionId)) {
    throw invalid('optionId', {
      fr: 'Cette réponse n’est pas proposée.',
      en: 'This option is not offered.',
    });
  }
  const cast = await trx
    .insertInto('votes')
    .values({...ballot, id: newId(), createdAt: now()})
    .onConflict(clash => clash.columns(['userId', 'pollId']).doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!cast) {
    throw conflict('already_voted', {
      fr: 'Vous avez déjà voté.',
      en: 'You have already voted.',
    });
  }
}
