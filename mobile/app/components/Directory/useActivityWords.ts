import type {Activity} from '@village/contract/directory/entry';
import {timeToMinutes} from '@village/contract/time/days';

import {joinParts} from '../../common/format';
import {useFormat} from '../../common/useFormat';
import {useVillage} from '../../common/useVillage';
import {useFinderTexts} from '../../locales/finder';

/** An activity's day, times and ages in words; empty where it states none. */
export function useActivityWords() {
  const t = useFinderTexts();
  const format = useFormat(useVillage().clock);

  function when({weekday, startTime, endTime}: Activity): string {
    const times = [startTime, startTime && endTime].flatMap(time =>
      time ? format.minutes(timeToMinutes(time)) : [],
    );
    const day = weekday === null ? '' : format.weekday(weekday);
    return `${day} ${times.join(' – ')}`.trim();
  }

  function ages({minAge, maxAge}: Activity): string {
    if (maxAge === null) {
      return minAge ? t('agesFrom', {count: minAge}) : '';
    }
    if (minAge === maxAge) {
      return t('years', {count: maxAge});
    }
    return minAge
      ? t('agesBetween', {min: minAge, max: maxAge})
      : t('agesUntil', {count: maxAge});
  }

  const summary = (activity: Activity) =>
    joinParts(
      activity.name,
      when({...activity, endTime: null}),
      ages(activity),
    );

  return {when, ages, summary};
}
