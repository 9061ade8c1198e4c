import {isOver} from '@village/contract/events/agenda';
import type {Home} from '@village/contract/home/home';
import {phaseAt} from '@village/contract/polls/poll';

import {useNow} from '../../common/useNow';
import {useOfferedDeals} from '../Deals/useOfferedDeals';
import {useCurrentPosts} from '../Posts/useCurrentPosts';

/** Leaves out what has ended since Home was saved. */
export function useCurrentHome({
  announcements,
  events,
  deals,
  poll,
  lostFound,
}: Home) {
  const now = useNow();
  const lists = {
    announcements,
    reports: useCurrentPosts(lostFound).filter(
      post => post.type === 'lostfound',
    ),
    events: events.filter(event => !isOver(event, now)),
    deals: useOfferedDeals(deals),
    polls: poll && phaseAt(poll, now) !== 'closed' ? [poll] : [],
  };
  return {
    ...lists,
    isEmpty: Object.values(lists).every(list => list.length === 0),
  };
}
