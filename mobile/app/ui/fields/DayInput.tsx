import type {Day} from '@village/contract/api';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {startOfToday} from 'date-fns/startOfToday';

import {formatDay} from '../../common/format';
import {useLanguage} from '../../locales/useLanguage';
import type {DayRange, MomentInputProps} from './momentInput';
import {PhonePicker} from './PhonePicker';

/** The day's midnight on this phone, which is how its picker counts days. */
const onPhone = (day?: Day | null) => (day ? parseISO(day) : undefined);

export function DayInput({
  value,
  onChange,
  min,
  max,
  ...rest
}: MomentInputProps<Day> & DayRange) {
  const language = useLanguage();
  return (
    <PhonePicker
      {...rest}
      mode="date"
      text={value ? formatDay(value, 'full', language) : undefined}
      // Not the present instant: Android's picker starts over when it changes.
      date={onPhone(value) ?? onPhone(min) ?? onPhone(max) ?? startOfToday()}
      minimumDate={onPhone(min)}
      maximumDate={onPhone(max)}
      onChange={date => onChange(date && lightFormat(date, 'yyyy-MM-dd'))}
    />
  );
}
