import {distanceKm} from '@village/contract/villages/distance';

import type {Db} from '../db/tables';
import {findMatches, type Match} from '../matching/findMatches';
import {estrangedIds} from '../moderation/blocks';
import {excludedIds} from '../network/excluded';
import {currentPosts} from '../posts/store';
import type {ReportRow} from '../posts/tables';
import type {VillageRecord} from '../villages/lookup';
import {storedProfile} from './rows';

export function dismissedIds(db: Db, reportId: string) {
  return db
    .selectFrom('dismissedMatches')
    .select('otherId')
    .where('reportId', '=', reportId);
}

/** A report's likely counterparts in its village and that village's neighbours, best first. */
export async function matchesOf(
  db: Db,
  report: ReportRow,
  village: VillageRecord,
  neighbours: VillageRecord[],
): Promise<Match<ReportRow>[]> {
  const distances = new Map(
    [village, ...neighbours].map(one => [one.slug, distanceKm(village, one)]),
  );
  const candidates = await currentPosts(db, 'lostfound', [...distances.keys()])
    .select(['id', 'village', 'kind', 'occurredOn', 'profile'])
    .where('category', '=', report.category)
    .where('id', 'not in', excludedIds(db, village.slug))
    .where('id', 'not in', dismissedIds(db, report.id))
    .where('ownerId', 'not in', estrangedIds(db, report.ownerId))
    .$narrowType<Pick<ReportRow, 'kind' | 'occurredOn' | 'profile'>>()
    .execute();
  const matches = findMatches(
    {...report, profile: storedProfile(report)},
    candidates.map(candidate => ({
      id: candidate.id,
      kind: candidate.kind,
      occurredOn: candidate.occurredOn,
      profile: storedProfile(candidate),
      distanceKm: distances.get(candidate.village),
    })),
  );
  if (matches.length === 0) {
    return [];
  }
  const ids = matches.map(match => match.report.id);
  const rows = await currentPosts(db, 'lostfound', [...distances.keys()])
    .selectAll()
    .where('id', 'in', ids)
    .$castTo<ReportRow>()
    .execute();
  return matches.flatMap(match =>
    rows
      .filter(row => row.id === match.report.id)
      .map(row => ({...match, report: row})),
  );
}
