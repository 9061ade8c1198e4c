import type {Feature} from '../feature';
import {pollRoutes} from './routes';
import {pollsFor} from './store';

export const polls: Feature = {
  routes: pollRoutes,
  previews: {
    async polls({db}, village, id) {
      const poll = await pollsFor(db, village.slug)
        .where('id', '=', id)
        .executeTakeFirst();
      return (
        poll && {
          title: poll.question,
          description: `Sondage · ${village.name}`,
          imageUrl: null,
        }
      );
    },
  },
};
