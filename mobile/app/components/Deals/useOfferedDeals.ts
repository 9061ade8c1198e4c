import {isValidOn, type Deal} from '@village/contract/deals/deal';
import {today} from '@village/contract/time/clock';

import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';

/** Leaves out those that have ended since the list was saved. */
export function useOfferedDeals(deals: Deal[] = []): Deal[] {
  const day = today(useVillage().clock, useNow());
  return deals.filter(deal => isValidOn(deal, day));
}
