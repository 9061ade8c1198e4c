import {phoneLink} from '@village/contract/validation/phone';

import {openLink} from './openLink';

export function callNumber(phone: string): Promise<void> {
  return openLink(phoneLink(phone));
}
