import {networkQuerySchema} from '@village/contract/network/schemas';

import type {Context} from '../context';
import type {Api} from '../http/api';
import type {VillageRecord} from '../villages/lookup';
import {originOf} from '../web/origin';
import {printAppSheet} from './appSheet';
import {bustleOf} from './bustle';
import {outsideVillagesOf} from './outside';
import {otherVillages, place} from './places';

export function networkRoutes(api: Api, {db, settings}: Context): void {
  api.route(
    'GET /villages/:slug/network',
    {
      summary: 'Tells what is going on here and in each neighbour',
      access: 'anyone',
      sharedBy: 'everyone',
    },
    async ({village, neighbours, staleAt}) => {
      const describe = async (other: VillageRecord) => ({
        ...place(village, other),
        ...(await bustleOf(db, other, staleAt)),
      });
      return {
        village: await describe(village),
        neighbours: await Promise.all((await neighbours()).map(describe)),
        outside: await outsideVillagesOf(db, village),
      };
    },
  );

  api.route(
    'GET /villages/:slug/network/others',
    {
      summary: 'Lists or searches the server’s other villages, nearest first',
      access: 'anyone',
      query: networkQuerySchema,
    },
    ({village, query}) => otherVillages(db, village, query),
  );

  api.route(
    'GET /villages/:slug/app-sheet.pdf',
    {
      summary: 'Prints the sheet whose QR code opens this village',
      access: 'anyone',
      sharedBy: 'admitted',
    },
    ({village, request}) =>
      printAppSheet(village, `${originOf(settings, request)}/${village.slug}`),
  );
}
