import type {Stage} from '../Stage';
import {DEALS} from '../data/deals';

export async function addDeals(stage: Stage) {
  for (const {entry, ...deal} of DEALS) {
    await stage.townHall().call('POST /villages/:slug/deals', {
      ...deal,
      entryId: stage.idOf(entry),
    });
  }
}
