import {openState} from '@village/contract/hours/openState';
import type {Locality, Timetable} from '@village/contract/hours/timetable';
import {today} from '@village/contract/time/clock';
import {useMemo} from 'react';

import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {describeState, type Status} from './describeState';
import {useWording} from './wording';

/** `village` is the entry's own, when that is not the screen's. */
export function useOpenStatus(
  {schedule, closure}: Timetable,
  village?: Locality,
): Status | null {
  const here = useVillage();
  const now = useNow();
  const wording = useWording();
  const {clock, insee} = village ?? here;
  return useMemo(
    () =>
      describeState(
        openState({schedule, closure}, {clock, insee}, now),
        today(clock, now),
        wording,
      ),
    [schedule, closure, clock, insee, now, wording],
  );
}
