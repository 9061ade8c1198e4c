import type {Day} from '../api';
import {TITLE_WEIGHT} from '../search/postings';
import {readQuery} from '../search/query';
import {createIndex} from '../search/textIndex';
import type {Activity, Entry, VolunteerCall} from './entry';

/** Null leaves a criterion out. Monday is weekday 0. */
export interface ActivityWish {
  age: number | null;
  weekday: number | null;
}

export function isWishing({age, weekday}: ActivityWish): boolean {
  return age !== null || weekday !== null;
}

/**
 * The activities that meet the whole wish at once: judo for children on Monday
 * and gym for adults on Wednesday offer a child nothing on Wednesday. No stated
 * age means any age, but a day that varies is promised for no weekday.
 */
export function activitiesFor(
  {activities}: Pick<Entry, 'activities'>,
  {age, weekday}: ActivityWish,
): Activity[] {
  return activities.filter(
    activity =>
      (weekday === null || activity.weekday === weekday) &&
      (age === null ||
        ((activity.minAge ?? age) <= age && age <= (activity.maxAge ?? age))),
  );
}

/** Those whose name answers a word of a search, to show why a club was found. */
export function activitiesNamedIn(
  activities: Activity[],
  query: string,
): Activity[] {
  const index = createIndex(activities, ({name}) => [
    {text: name, weight: TITLE_WEIGHT},
  ]);
  const hits = [query, ...readQuery(query).required]
    .map(text => index.search(text))
    .find(found => found.length > 0);
  return hits?.map(hit => hit.item) ?? [];
}

/** The calls that have not ended; the last day counts. */
export function openVolunteerCalls(
  {volunteerCalls}: Pick<Entry, 'volunteerCalls'>,
  today: Day,
): VolunteerCall[] {
  return volunteerCalls.filter(call => call.until >= today);
}
