import {pathOf} from '@village/contract/notifications/target';

import type {Context} from '../context';
import type {Api} from '../http/api';
import {notFound} from '../http/refusals';
import {photoIdOf} from '../photos/links';
import {photosOf} from '../posts/present';
import {findPost, isCurrent, targetOf} from '../posts/store';
import type {ReportRow} from '../posts/tables';
import {originOf} from '../web/origin';
import {printPoster} from './poster';
import {reportKey} from './rows';

export function posterRoute(api: Api, {db, settings}: Context): void {
  api.route(
    'GET /villages/:slug/lostfound/:id/poster',
    {
      summary: 'Prints a current report as an A4 poster',
      access: 'anyone',
      sharedBy: 'admitted',
    },
    async ({village, params, request, staleAt}) => {
      const report = await findPost<ReportRow>(db, reportKey(params));
      if (!report || !isCurrent(report)) {
        throw notFound();
      }
      staleAt(report.expiresAt);
      const photo = await db
        .selectFrom('photos')
        .select('image')
        .where('id', '=', photoIdOf(photosOf(report)[0] ?? ''))
        .executeTakeFirst();
      const path = pathOf(village.slug, targetOf(report));
      return printPoster({
        report,
        villageName: village.name,
        photo: photo?.image,
        link: originOf(settings, request) + path,
      });
    },
  );
}
