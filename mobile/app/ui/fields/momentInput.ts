import type {Day} from '@village/contract/api';

import type {Focusable} from './useFocusable';

/** What the phone's pickers and their browser twins share. */
export interface MomentInputProps<Value> {
  /** Read aloud; the box shows only the value. */
  label: string;
  value: Value | null;
  /** Null when the value is erased. */
  onChange: (value: Value | null) => void;
  invalid?: boolean;
  disabled?: boolean;
  ref?: (focusable: Focusable | null) => void;
}

export interface DayRange {
  min?: Day;
  max?: Day;
}
