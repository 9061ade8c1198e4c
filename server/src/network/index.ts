import {withContext} from '../cli/withContext';
import {writeVillage} from '../db/write';
import type {Feature} from '../feature';
import {requireVillage} from '../villages/store';
import {exclusionRoutes} from './exclusions';
import {linkRoutes} from './linkRoutes';
import {giveConsent, linkStatuses} from './links';
import {outsideRoutes} from './outside';
import {networkRoutes} from './routes';

function linkAll(given: string[]): Promise<void> {
  return withContext(async context => {
    const slugs = [...new Set(given)];
    if (slugs.length < 2) {
      throw new Error('Name at least two different villages.');
    }
    const villages = await Promise.all(
      slugs.map(slug => requireVillage(context, slug)),
    );
    await writeVillage(context.db, slugs, async trx => {
      for (const village of slugs) {
        for (const other of slugs.filter(slug => slug !== village)) {
          await giveConsent(trx, village, other);
        }
      }
    });
    console.log(
      `${villages.map(village => village.name).join(', ')} are neighbours.`,
    );
  });
}

export const network: Feature = {
  routes(api, context) {
    networkRoutes(api, context);
    linkRoutes(api, context);
    outsideRoutes(api, context);
    exclusionRoutes(api, context);
  },
  commands(program) {
    program
      .command('link <slugs...>')
      .description(
        'make these villages all neighbours; each operator stays free to unlink',
      )
      .action(linkAll);
  },
  queues: {
    async neighbours(db, village) {
      return [...(await linkStatuses(db, village)).values()].filter(
        status => status === 'received',
      ).length;
    },
  },
};
