import type {ImportDraft} from '@village/contract/imports/imports';
import {DAY_MS} from '@village/contract/time/days';

import type {Db} from '../db/tables';
import {newId, now} from '../db/values';
import {transact} from '../db/write';
import {notFound} from '../http/refusals';
import type {Table} from './table';

const DRAFTS_PER_VILLAGE = 3;
const SAMPLES = 3;
const SAMPLE_LENGTH = 60;

interface Draft {
  id: string;
  village: string;
  fileName: string;
  table: Table;
}

function samplesOf({rows}: Table, column: number): string[] {
  const samples = new Set<string>();
  for (const {cells} of rows) {
    const cell = cells[column]?.slice(0, SAMPLE_LENGTH);
    if (cell && samples.add(cell.replace(/\s+/g, ' ')).size === SAMPLES) {
      break;
    }
  }
  return [...samples];
}

export function describeDraft({table, ...draft}: Draft): ImportDraft {
  return {
    ...draft,
    columns: table.columns.map(({header, field}, column) => ({
      header: header.slice(0, SAMPLE_LENGTH),
      field,
      samples: samplesOf(table, column),
    })),
    elsewhere: table.elsewhere,
  };
}

/** Kept in the database, since the next request may reach another process. */
export async function saveDraft(
  db: Db,
  village: string,
  fileName: string,
  table: Table,
): Promise<Draft> {
  const draft = {id: newId(), village, fileName};
  await transact(db, async trx => {
    const latest = trx
      .selectFrom('importDrafts')
      .select('id')
      .where('village', '=', village)
      .orderBy('createdAt', 'desc')
      .limit(DRAFTS_PER_VILLAGE - 1);
    await trx
      .deleteFrom('importDrafts')
      .where('village', '=', village)
      .where('id', 'not in', latest)
      .execute();
    await trx
      .insertInto('importDrafts')
      .values({...draft, createdAt: now(), content: JSON.stringify(table)})
      .execute();
  });
  return {...draft, table};
}

export async function loadDraft(
  db: Db,
  village: string,
  id: string,
): Promise<Draft> {
  const draft = await db
    .selectFrom('importDrafts')
    .select(['fileName', 'content'])
    .where('village', '=', village)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!draft) {
    throw notFound({
      fr: 'Ce fichier n’est plus sur le serveur. Choisissez-le à nouveau.',
      en: 'This file is no longer on the server. Choose it again.',
    });
  }
  return {
    id,
    village,
    fileName: draft.fileName,
    table: JSON.parse(draft.content),
  };
}

/** A draft may hold contact details that were never to be published. */
export async function purgeDrafts(db: Db): Promise<void> {
  await db
    .deleteFrom('importDrafts')
    .where('createdAt', '<', now(-DAY_MS))
    .execute();
}
