import type {Feature} from '../feature';
import {withdrawNotifications} from '../notifications/withdraw';
import {dealRoutes} from './routes';
import {findDeal, isOffered} from './store';

export const deals: Feature = {
  routes: dealRoutes,
  items: {
    deal: {
      async find(db, village, id) {
        const deal = await findDeal(db, village, id);
        return (
          deal && {
            id,
            village,
            title: deal.title,
            text: deal.conditions,
            photos: [],
            ownerId: deal.authorId,
            hidden: deal.status === 'hidden',
            current: deal.entryActive === 1,
          }
        );
      },
      async setHidden(trx, {id}, hidden) {
        await trx
          .updateTable('deals')
          .set({status: hidden ? 'hidden' : 'published'})
          .where('id', '=', id)
          .execute();
        if (hidden) {
          await withdrawNotifications(trx, `deal:${id}`);
        }
      },
    },
  },
  previews: {
    async deals({db}, village, id) {
      const deal = await findDeal(db, village.slug, id);
      return deal && isOffered(deal, village)
        ? {
            title: deal.title,
            description: deal.entryName,
            imageUrl: deal.entryLogoUrl,
          }
        : undefined;
    },
  },
};
