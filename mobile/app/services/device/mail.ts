import {openLink} from './openLink';

export function writeEmail(address: string, subject?: string): Promise<void> {
  const recipient = encodeURIComponent(address).replace('%40', '@');
  const query = subject ? `?subject=${encodeURIComponent(subject)}` : '';
  return openLink(`mailto:${recipient}${query}`);
}
