import type * as Phone from './writeClipboard';

export const writeClipboard: typeof Phone.writeClipboard = text =>
  navigator.clipboard.writeText(text);
