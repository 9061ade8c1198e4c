import {
  importChoicesSchema,
  importOrderSchema,
} from '@village/contract/imports/schemas';

import type {Context} from '../context';
import type {Api} from '../http/api';
import {applyImport, plan} from './apply';
import {describeDraft, loadDraft, saveDraft} from './drafts';
import {exportDirectory} from './export';
import {toPreview, toResult} from './plan/describe';
import {lastImport, undoImport} from './undo';
import {readUploadedTable} from './upload';

/** Room for every row of a file to be unticked. */
const ORDER_BYTES = 256 * 1024;

export function importRoutes(api: Api, {db}: Context): void {
  api.route(
    'POST /villages/:slug/imports',
    {
      summary: 'Read a CSV, XLSX or GeoJSON file, to preview and import it',
      access: 'operator',
      upload: true,
    },
    async ({village, request}) => {
      const {fileName, table} = await readUploadedTable(request, village);
      return describeDraft(await saveDraft(db, village.slug, fileName, table));
    },
  );

  api.route(
    'GET /villages/:slug/imports/:id',
    {summary: 'The columns of a file that was read', access: 'operator'},
    async ({village, params}) =>
      describeDraft(await loadDraft(db, village.slug, params.id)),
  );

  api.route(
    'POST /villages/:slug/imports/:id/preview',
    {
      summary: 'Say what each row of a file would do',
      access: 'operator',
      body: importChoicesSchema,
      status: 200,
    },
    async ({village, params, body, language}) => {
      const draft = await loadDraft(db, village.slug, params.id);
      const planned = await plan(db, {...draft, village, order: body});
      return toPreview(draft.table, planned, language);
    },
  );

  api.route(
    'POST /villages/:slug/imports/:id/apply',
    {
      summary: 'Import a file, wholly or not at all',
      access: 'operator',
      body: importOrderSchema,
      bodyLimit: ORDER_BYTES,
      status: 200,
    },
    async ({village, params, body, language}) => {
      const draft = await loadDraft(db, village.slug, params.id);
      const steps = await applyImport(db, {...draft, village, order: body});
      return toResult(draft.table, steps, language);
    },
  );

  api.route(
    'GET /villages/:slug/last-import',
    {summary: 'The import that can be undone', access: 'operator'},
    async ({village}) => ({last: await lastImport(db, village.slug)}),
  );

  api.route(
    'POST /villages/:slug/imports/:id/undo',
    {
      summary: 'Undo the last import, keeping later edits',
      access: 'operator',
      status: 200,
    },
    ({village, params}) => undoImport(db, village.slug, params.id),
  );

  api.route(
    'GET /villages/:slug/export',
    {summary: 'The directory as CSV', access: 'operator', sharedBy: 'admitted'},
    async ({village}) => ({
      fileName: `annuaire-${village.slug}.csv`,
      csv: await exportDirectory(db, village.slug),
    }),
  );
}
