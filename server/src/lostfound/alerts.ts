import {villageTopic} from '@village/contract/notifications/topics';
import {DAY_MS} from '@village/contract/time/days';

import type {Trx} from '../db/tables';
import {spend} from '../db/throttle';
import {excludedIds} from '../network/excluded';
import {notifyTopics, notifyUsers} from '../notifications/notify';
import type {Writing} from '../posts/kind';
import {targetOf} from '../posts/store';
import type {ReportRow} from '../posts/tables';
import {HEADLINES} from './headlines';
import {dismissedIds, matchesOf} from './matches';

/** Past these, an account's reports are still saved and matched, but disturb nobody. */
const PER_DAY = {alerts: 3, matches: 20};

function mayDisturb({trx, caller}: Writing, by: keyof typeof PER_DAY) {
  return spend(trx, {
    key: `lostfound ${by} ${caller.id}`,
    limit: PER_DAY[by],
    windowMs: DAY_MS,
  });
}

/** Tells the village of a new report, and its neighbours too of a lost animal. */
export async function announce(
  writing: Writing,
  report: ReportRow,
): Promise<void> {
  if (!(await mayDisturb(writing, 'alerts'))) {
    return;
  }
  const {trx, village, neighbours} = writing;
  const mayWander = report.kind === 'lost' && report.category === 'animal';
  const topics = [village, ...(mayWander ? neighbours : [])].map(({slug}) =>
    villageTopic(slug, 'lostfound'),
  );
  const {fr, en} = HEADLINES[report.category][report.kind];
  await notifyTopics(trx, topics, {
    village: village.slug,
    target: targetOf(report),
    authorId: report.ownerId,
    title: {fr: `${fr} · ${village.name}`, en: `${en} · ${village.name}`},
    body: [report.title, report.place].filter(Boolean).join(' · '),
  });
}

async function isKeptFrom(trx: Trx, own: ReportRow, other: ReportRow) {
  const keptOut = await excludedIds(trx, own.village)
    .where('exclusions.itemId', '=', other.id)
    .executeTakeFirst();
  const dismissed = await dismissedIds(trx, own.id)
    .where('otherId', '=', other.id)
    .executeTakeFirst();
  return Boolean(keptOut ?? dismissed);
}

async function tellOfCounterpart(trx: Trx, own: ReportRow, other: ReportRow) {
  if (await isKeptFrom(trx, own, other)) {
    return;
  }
  await notifyUsers(trx, [own.ownerId], {
    village: other.village,
    target: targetOf(other),
    once: `match ${[own.id, other.id].sort().join(' ')}`,
    title: {
      fr: 'Une annonce ressemble à la vôtre',
      en: 'A report looks like yours',
    },
    body: {
      fr: `« ${other.title} » pourrait correspondre à « ${own.title} ».`,
      en: `“${other.title}” may match “${own.title}”.`,
    },
  });
}

/** Tells both owners of each strong match, once however often either report is edited. */
export async function tellOfMatches(
  writing: Writing,
  report: ReportRow,
): Promise<void> {
  const {trx, village, neighbours} = writing;
  const matches = await matchesOf(trx, report, village, neighbours);
  const strong = matches.filter(match => match.strength !== 'likely');
  if (strong.length > 0 && (await mayDisturb(writing, 'matches'))) {
    for (const {report: other} of strong) {
      await tellOfCounterpart(trx, other, report);
      await tellOfCounterpart(trx, report, other);
    }
  }
}
