import {formatMinutes} from '../../common/format';
import {BrowserPicker} from './BrowserPicker';
import type {MomentInputProps} from './momentInput';

const toMinutes = (time: string) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export function TimeInput({
  value,
  onChange,
  ...rest
}: MomentInputProps<number>) {
  return (
    <BrowserPicker
      {...rest}
      type="time"
      // The English form, "09:30", is also the one that the input holds.
      value={value === null ? null : formatMinutes(value, 'en')}
      onChange={time => onChange(time === null ? null : toMinutes(time))}
    />
  );
}
