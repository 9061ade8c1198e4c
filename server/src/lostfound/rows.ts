import type {LostFound} from '@village/contract/lostfound/report';
import type {PostBase} from '@village/contract/posts/post';

import {
  profileOf,
  type MatchProfile,
  type ReportText,
} from '../matching/profile';
import type {PostKey} from '../posts/store';
import type {ReportRow} from '../posts/tables';

export function reportKey({slug, id}: {slug: string; id: string}): PostKey {
  return {type: 'lostfound', village: slug, id};
}

/** The text comes with its chips masked, so they are given apart. */
export function profileColumn(text: ReportText, chips: string[]): string {
  return JSON.stringify({...profileOf({...text, chip: chips[0]}), chips});
}

export function storedProfile(row: Pick<ReportRow, 'profile'>): MatchProfile {
  return JSON.parse(row.profile);
}

export function toReport(
  row: ReportRow,
  base: PostBase,
  isOwner: boolean,
): LostFound {
  const {subject, colours, chips} = storedProfile(row);
  const byItsOwner = row.resolvedAt ? 'resolved' : 'open';
  return {
    ...base,
    type: 'lostfound',
    status: row.hidden ? 'hidden' : byItsOwner,
    resolvedAt: row.resolvedAt,
    kind: row.kind,
    category: row.category,
    occurredOn: row.occurredOn,
    place: row.place,
    subject: row.subject ?? subject,
    colours,
    dropOff: row.dropOff,
    identified: chips.length > 0,
    sightingCount: row.sightingCount,
    ...(isOwner && {chip: chips[0] ?? null}),
  };
}
