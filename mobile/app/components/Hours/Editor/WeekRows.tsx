import {isClosedDay, type Week} from '@village/contract/hours/grid/grid';
import {useState} from 'react';

import {capitalise, formatWeekday} from '../../../common/format';
import {Row} from '../../../ui/Row';
import {RowGroup} from '../../../ui/RowGroup';
import {describeHours} from '../describeHours';
import {useWording} from '../wording';
import {DaySheet} from './DaySheet';

interface Props {
  title?: string;
  week: Week;
  /** A week with no hours at all is one still to fill in, not a closed one. */
  isBlankWhenClosed?: boolean;
  onChange: (week: Week) => void;
}

export function WeekRows({title, week, isBlankWhenClosed, onChange}: Props) {
  const wording = useWording();
  const [weekday, setWeekday] = useState<number | null>(null);
  const isBlank = isBlankWhenClosed && week.every(isClosedDay);
  const nameOf = (index: number) =>
    capitalise(formatWeekday(index, 'long', wording.language));
  const edited = weekday === null ? undefined : week[weekday];

  return (
    <>
      <RowGroup title={title}>
        {week.map((day, index) => (
          <Row
            key={index}
            title={nameOf(index)}
            value={isBlank ? null : describeHours(day, wording)}
            trailingIcon={isBlank ? 'plus' : 'chevron-right'}
            onPress={() => setWeekday(index)}
          />
        ))}
      </RowGroup>
      {weekday !== null && edited && (
        <DaySheet
          title={nameOf(weekday)}
          weekday={weekday}
          hours={edited}
          startsOpen={isBlank}
          onApply={(hours, copies) =>
            onChange(
              week.map((day, index) =>
                index === weekday || copies.includes(index) ? hours : day,
              ),
            )
          }
          onClose={() => setWeekday(null)}
        />
      )}
    </>
  );
}
