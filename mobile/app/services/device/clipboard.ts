import {tellDone, tellFailed} from './feedback';
import {writeClipboard} from './writeClipboard';

export async function copyText(
  text: string,
  confirmation: 'copied' | 'linkCopied' | 'placeCopied' = 'copied',
): Promise<void> {
  try {
    await writeClipboard(text);
    tellDone(confirmation);
  } catch {
    tellFailed('copyFailed');
  }
}
