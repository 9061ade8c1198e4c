import {readHours} from '@village/contract/hours/readHours';
import type {Timetable} from '@village/contract/hours/timetable';
import {useMemo} from 'react';

export interface WithHours extends Timetable {
  hours: string | null;
}

/** For hours that come as bare text, such as the town hall's. */
export function useHoursText(hours: string | null): WithHours {
  return useMemo(
    () => ({hours, schedule: hours ? readHours(hours) : null, closure: null}),
    [hours],
  );
}
