import {lastDayOf} from '@village/contract/hours/ranges';
import {dayOfDate} from '@village/contract/hours/selectors';
import {View} from 'react-native';

import {formatMonth} from '../../../common/format';
import {useLanguage} from '../../../locales/useLanguage';
import {layout} from '../../../styles/layout';
import {SelectInput} from '../../../ui/fields/SelectInput';

interface Props {
  dayLabel: string;
  monthLabel: string;
  /** `MMDD`. */
  value: number;
  onChange: (value: number) => void;
}

const upTo = (last: number) => Array.from({length: last}, (_, i) => i + 1);

export function MonthDayInput({dayLabel, monthLabel, value, onChange}: Props) {
  const language = useLanguage();
  const month = Math.floor(value / 100);
  const day = value % 100;
  // The last day of a month stays the last when the month changes.
  const dayIn = (next: number) =>
    day === lastDayOf(month) ? lastDayOf(next) : Math.min(day, lastDayOf(next));
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <SelectInput
          label={dayLabel}
          value={day}
          options={upTo(lastDayOf(month)).map(n => ({value: n, label: `${n}`}))}
          onChange={next => onChange(month * 100 + next)}
        />
      </View>
      <View style={layout.fill}>
        <SelectInput
          label={monthLabel}
          value={month}
          options={upTo(12).map(n => ({
            value: n,
            label: formatMonth(dayOfDate(n * 100 + 1), 'long', language),
          }))}
          onChange={next => onChange(next * 100 + dayIn(next))}
        />
      </View>
    </View>
  );
}
