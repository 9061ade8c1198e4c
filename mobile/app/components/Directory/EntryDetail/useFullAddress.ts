import {fold} from '@village/contract/text/fold';

import {useVillage} from '../../../common/useVillage';

/** An address that makes sense outside the app: it names its town. */
export function useFullAddress(address: string): string {
  const {name, postcode} = useVillage();
  const hasTown =
    /\b\d{5}\s+\D/.test(address) || fold(address).endsWith(fold(name));
  return !address || hasTown
    ? address
    : `${address}, ${[postcode, name].filter(Boolean).join(' ')}`;
}
