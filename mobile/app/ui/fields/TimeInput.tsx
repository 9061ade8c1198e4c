import {formatMinutes} from '../../common/format';
import {useLanguage} from '../../locales/useLanguage';
import type {MomentInputProps} from './momentInput';
import {PhonePicker} from './PhonePicker';

const NOON = 12 * 60;

/** Holds minutes since midnight. */
export function TimeInput({
  value,
  onChange,
  ...rest
}: MomentInputProps<number>) {
  const language = useLanguage();
  return (
    <PhonePicker
      {...rest}
      mode="time"
      text={value === null ? undefined : formatMinutes(value, language)}
      // A day on which no clock changes, so that every time exists.
      date={new Date(2021, 0, 6, 0, value ?? NOON)}
      onChange={date =>
        onChange(date && date.getHours() * 60 + date.getMinutes())
      }
    />
  );
}
