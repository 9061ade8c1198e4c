import type {Localised} from '@village/contract/language';
import {isLegalPage, type LegalPageName} from '@village/contract/legal/page';
import {legalTextSchema} from '@village/contract/legal/schemas';

import type {Context} from '../context';
import {now} from '../db/values';
import {writeVillage} from '../db/write';
import type {Api} from '../http/api';
import {notFound} from '../http/refusals';
import {contactText} from './defaults/contact';
import {privacyText} from './defaults/privacy';
import {termsText} from './defaults/terms';

const DEFAULTS: Record<LegalPageName, (villageName: string) => Localised> = {
  terms: termsText,
  privacy: privacyText,
  contact: contactText,
};

function keyOf({slug, page}: {slug: string; page: string}) {
  if (!isLegalPage(page)) {
    throw notFound();
  }
  return {village: slug, page};
}

export function legalRoutes(api: Api, {db}: Context): void {
  api.route(
    'GET /villages/:slug/legal/:page',
    {
      summary:
        'Gives the `terms`, `privacy` or `contact` page in both languages',
      access: 'anyone',
      sharedBy: 'everyone',
    },
    async ({village, params}) => {
      const key = keyOf(params);
      const edited = await db
        .selectFrom('legalPages')
        .selectAll()
        .where(eb => eb.and(key))
        .executeTakeFirst();
      const {fr, en} = edited ?? DEFAULTS[key.page](village.name);
      return {...key, text: {fr, en}, editedAt: edited?.editedAt ?? null};
    },
  );

  api.route(
    'PUT /villages/:slug/legal/:page',
    {
      summary: 'Replaces a page’s text',
      access: 'operator',
      body: legalTextSchema,
    },
    ({params, body}) =>
      writeVillage(db, params.slug, async trx => {
        const key = keyOf(params);
        const editedAt = now();
        await trx
          .insertInto('legalPages')
          .values({...key, ...body, editedAt})
          .onConflict(clash =>
            clash.columns(['village', 'page']).doUpdateSet({...body, editedAt}),
          )
          .execute();
        return {...key, text: body, editedAt};
      }),
  );

  api.route(
    'DELETE /villages/:slug/legal/:page',
    {summary: 'Brings back a page’s default text', access: 'operator'},
    ({params}) =>
      writeVillage(db, params.slug, async trx => {
        await trx
          .deleteFrom('legalPages')
          .where(eb => eb.and(keyOf(params)))
          .execute();
      }),
  );
}
