import {instantIn} from '../../e2e/support/days';
import type {Stage} from '../Stage';
import {POLLS} from '../data/polls';

export async function addPolls(stage: Stage) {
  const townHall = stage.townHall();
  for (const {question, opensAt, closesAt, answers} of POLLS) {
    // Votes are taken only while a poll is open, so it gets its real end last.
    const {id, options} = await townHall.call('POST /villages/:slug/polls', {
      question,
      options: answers.map(({label}) => ({label})),
      opensAt,
      closesAt: instantIn(1),
    });
    for (const [rank, option] of options.entries()) {
      for (const voter of answers[rank]?.voters ?? []) {
        await stage
          .as(voter)
          .call(
            'POST /villages/:slug/polls/:id/votes',
            {optionId: option.id},
            {id},
          );
      }
    }
    await townHall.call('PATCH /villages/:slug/polls/:id', {closesAt}, {id});
  }
}
