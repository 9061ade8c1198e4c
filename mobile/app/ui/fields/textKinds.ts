import type {TextInputProps} from 'react-native';

const VERBATIM = {autoCapitalize: 'none', autoCorrect: false} as const;

/** The keypad and the autofill of each kind of text. */
export const TEXT_KINDS = {
  text: {autoCapitalize: 'sentences', autoComplete: 'off'},
  name: {autoCapitalize: 'words', autoCorrect: false},
  email: {...VERBATIM, inputMode: 'email', autoComplete: 'email'},
  phone: {inputMode: 'tel', autoComplete: 'tel'},
  url: {...VERBATIM, inputMode: 'url', autoComplete: 'url'},
  password: {...VERBATIM, autoComplete: 'current-password'},
  newPassword: {...VERBATIM, autoComplete: 'new-password'},
  digits: {inputMode: 'numeric', autoComplete: 'off'},
  decimal: {inputMode: 'decimal', autoComplete: 'off'},
  code: {autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off'},
} satisfies Record<string, TextInputProps>;

export type TextKind = keyof typeof TEXT_KINDS;
