import {newVillageSchema} from '@village/contract/villages/schemas';

import {withContext} from '../cli/withContext';
import {transact} from '../db/write';
import type {Feature} from '../feature';
import {validated} from '../http/refusals';
import {siteUrl} from '../settings';
import {villageRoutes} from './routes';
import {setupRoutes} from './setup';
import {createVillage} from './store';

export const villages: Feature = {
  routes(api, context) {
    villageRoutes(api, context);
    setupRoutes(api, context);
  },
  commands(program) {
    program
      .command('create <slug>')
      .description('add a village')
      .requiredOption('--name <name>', 'its name')
      .requiredOption('--insee <code>', 'its INSEE commune code')
      .requiredOption('--lat <n>', 'its latitude')
      .requiredOption('--lng <n>', 'its longitude')
      .option('--postcode <code>', 'its postcode')
      .option(
        '--timezone <zone>',
        'its time zone, when the INSEE code does not tell',
      )
      .action((slug: string, options: object) => {
        const village = validated(newVillageSchema, {...options, slug});
        return withContext(async ({db, settings}) => {
          await transact(db, trx => createVillage(trx, village));
          console.log(
            `Created ${village.name}: ${siteUrl(settings)}/${village.slug}`,
          );
        });
      });
  },
};
