import {latestAnnouncements} from '../announcements/store';
import {now} from '../db/values';
import {offeredDeals} from '../deals/store';
import {listEvents} from '../events/store';
import type {Feature} from '../feature';
import {reportKind} from '../lostfound/reportKind';
import {pollDeadlines, pollsFor, toPoll} from '../polls/store';
import {listPosts} from '../posts/listing';

const SHOWN = {announcements: 3, events: 3, deals: 3, lostFound: 8};

export const home: Feature = {
  routes(api, context) {
    const {db} = context;
    api.route(
      'GET /villages/:slug/home',
      {
        summary: 'Gives all that the Home screen shows',
        access: 'anyone',
        sharedBy: 'everyone',
      },
      async call => {
        const {village, staleAt} = call;
        (await pollDeadlines(db, village.slug)).forEach(staleAt);
        const poll = await pollsFor(db, village.slug)
          .where('closesAt', '>', now())
          .orderBy('closesAt')
          .executeTakeFirst();
        return {
          announcements: (
            await latestAnnouncements(db, village.slug, {}, SHOWN.announcements)
          ).items,
          events: (await listEvents(context, call, {}, SHOWN.events)).items,
          deals: (await offeredDeals(db, village, {}, SHOWN.deals)).items,
          poll: poll ? toPoll(poll) : null,
          lostFound: (
            await listPosts(context, reportKind, call, {}, SHOWN.lostFound)
          ).items,
        };
      },
    );
  },
};
