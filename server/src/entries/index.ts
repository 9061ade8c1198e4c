import {tradeLabel} from '@village/contract/directory/categories';
import {DAY_MS} from '@village/contract/time/days';

import type {Feature} from '../feature';
import {purgeDeletedEntries} from './bin';
import {entryRoutes} from './routes';
import {findEntry} from './store';

export const entries: Feature = {
  routes: entryRoutes,
  jobs: [
    {
      name: 'purge deleted entries',
      everyMs: DAY_MS,
      run: ({db}) => purgeDeletedEntries(db),
    },
  ],
  previews: {
    async directory({db}, village, id) {
      const entry = await findEntry(db, village.slug, id);
      if (!entry?.active) {
        return undefined;
      }
      const description = [
        tradeLabel(entry, 'fr'),
        entry.address || village.name,
      ].join(' · ');
      return {title: entry.name, description, imageUrl: entry.logoUrl};
    },
  },
};
