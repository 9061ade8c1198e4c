import type {Day} from '@village/contract/api';

/** What the phone's pickers and their browser twins share. */
export interface MomentInputProps<Value> {
  /** Read aloud; the box shows only the value. */
  label: string;
  value: Value | null;
  /** Null when the value is erased. */
  onChange: (value: Value | null) => void;
  invalid?: boolean;
  disabled?: boolean;
  ref?: (focusable: {focus(): void} | null) => void;
}

export interface DayRange {
  min?: Day;
  max?: Day;
}
