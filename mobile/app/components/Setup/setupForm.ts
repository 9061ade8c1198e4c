import {setupSchema} from '@village/contract/accounts/schemas';
import type {Setup, SignUp} from '@village/contract/accounts/user';
import {wordsOf} from '@village/contract/text/fold';

import {pastedPosition, positionOrZero} from '../../common/forms/position';

export interface SetupValues {
  token: string;
  village: {name: string; slug: string; postcode: string; insee: string};
  /** As pasted from a map. */
  position: string;
  operator: SignUp;
}

export const slugFrom = (name: string) => wordsOf(name).join('-');

export const setupFormSchema = setupSchema.append<Setup & {position?: string}>({
  position: pastedPosition.strip(),
});

export function toSetup(values: SetupValues) {
  return {
    ...values,
    village: {...values.village, ...positionOrZero(values.position)},
  };
}
