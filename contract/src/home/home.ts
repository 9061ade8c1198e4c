import type {Announcement} from '../announcements/announcement';
import type {Deal} from '../deals/deal';
import type {VillageEvent} from '../events/event';
import type {Poll} from '../polls/poll';
import type {Post} from '../posts/post';

/** All that the Home screen shows, the same for everyone. */
export interface Home {
  announcements: Announcement[];
  events: VillageEvent[];
  deals: Deal[];
  /** The open poll that closes first, without its results. */
  poll: Poll | null;
  lostFound: Post[];
}

declare module '../api' {
  interface Routes {
    'GET /villages/:slug/home': {reply: Home};
  }
}
