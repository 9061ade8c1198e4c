import type {CategoryId} from '@village/contract/directory/categories';
import type {Activity, EntryInput} from '@village/contract/directory/entry';

/** An entry, whose kind follows from its category. */
export interface Listing extends Omit<EntryInput, 'kind'> {
  category: CategoryId;
}

export const WEEKDAYS = {Mo: 0, Tu: 1, We: 2, Th: 3, Fr: 4, Sa: 5, Su: 6};

export type Weekday = keyof typeof WEEKDAYS;

export function weekly(
  name: string,
  [day, startTime, endTime]: [Weekday, string, string],
  details: Partial<Activity> = {},
): Activity {
  return {
    name,
    weekday: WEEKDAYS[day],
    startTime,
    endTime,
    place: '',
    minAge: null,
    maxAge: null,
    price: '',
    trialOffered: false,
    pausedInSchoolHolidays: false,
    ...details,
  };
}
