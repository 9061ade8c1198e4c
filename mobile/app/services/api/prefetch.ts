import type {ReadRoute} from '@village/contract/api';

import {revalidate} from './revalidate';
import {fillPath, type Address, type Last} from './urls';

/** Saves a reply for offline use without its screen being opened. */
export async function prefetch<Name extends ReadRoute>(
  route: Name,
  ...[address]: Last<Address<Name>>
): Promise<void> {
  await revalidate({url: fillPath(route, address), save: true});
}
