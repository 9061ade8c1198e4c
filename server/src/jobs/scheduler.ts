import {MINUTE_MS} from '@village/contract/time/days';

import type {Context} from '../context';
import type {Db} from '../db/tables';
import {now} from '../db/values';
import type {Job} from '../feature';
import {features} from '../features';
import {logFailure} from '../log';

/** True for the one process that gets to run a job that is due. */
async function claim(db: Db, {name, everyMs}: Job): Promise<boolean> {
  const claimed = await db
    .insertInto('jobRuns')
    .values({name, startedAt: now()})
    .onConflict(conflict =>
      conflict
        .column('name')
        .doUpdateSet({startedAt: now()})
        .where('jobRuns.startedAt', '<=', now(-everyMs)),
    )
    .returning('name')
    .executeTakeFirst();
  return claimed !== undefined;
}

export async function runDueJobs(context: Context): Promise<void> {
  for (const job of features.flatMap(feature => feature.jobs ?? [])) {
    try {
      if (await claim(context.db, job)) {
        await job.run(context);
      }
    } catch (error) {
      logFailure(`The job "${job.name}"`, error);
    }
  }
}

/** Looks for due jobs now and every minute. Returns the function that stops it. */
export function startScheduler(context: Context): () => Promise<void> {
  let running = runDueJobs(context);
  const timer = setInterval(() => {
    running = running.then(() => runDueJobs(context));
  }, MINUTE_MS);
  return () => {
    clearInterval(timer);
    return running;
  };
}
