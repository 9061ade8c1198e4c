import type {Day} from '@village/contract/api';

import {BrowserPicker} from './BrowserPicker';
import type {DayRange, MomentInputProps} from './momentInput';

/** Without a limit, a browser takes six digits for the year. */
const LAST_DAY = '2999-12-31';

export function DayInput(props: MomentInputProps<Day> & DayRange) {
  return <BrowserPicker {...props} type="date" max={props.max ?? LAST_DAY} />;
}
