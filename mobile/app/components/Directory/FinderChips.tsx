import {useState} from 'react';

import {useFinderTexts} from '../../locales/finder';
import {Chip} from '../../ui/Chip';
import {ChipRow} from '../../ui/ChipRow';
import type {FilterProps} from './filters';
import {FinderSheet} from './FinderSheet';
import {useWeekdayNames} from './useWeekdayNames';

export function FinderChips({filters, onChange}: FilterProps) {
  const t = useFinderTexts();
  const weekdays = useWeekdayNames();
  const [isAsking, setIsAsking] = useState(false);
  const {age, weekday, volunteers} = filters;

  return (
    <>
      <ChipRow label={t('title')}>
        <Chip
          icon="human-male-child"
          label={age === null ? t('age') : t('years', {count: age})}
          selected={age !== null}
          onPress={() => setIsAsking(true)}
        />
        <Chip
          icon="calendar-week"
          label={weekdays[weekday ?? -1] ?? t('weekday')}
          selected={weekday !== null}
          onPress={() => setIsAsking(true)}
        />
        <Chip
          label={t('volunteers')}
          selected={volunteers}
          onPress={() => onChange({volunteers: !volunteers})}
        />
      </ChipRow>
      {isAsking && (
        <FinderSheet
          wish={filters}
          onDone={wish => {
            onChange(wish);
            setIsAsking(false);
          }}
        />
      )}
    </>
  );
}
