import type {LastImport, UndoResult} from '@village/contract/imports/imports';
import {sql} from 'kysely';

import type {Db, Trx} from '../db/tables';
import {writeVillage} from '../db/write';
import {eraseEntries} from '../entries/bin';
import {updateEntry} from '../entries/store';
import {conflict} from '../http/refusals';
import type {Trace} from './apply';
import {inBatches, loadKnown, memoryRow, saveMemories} from './memories';
import {NO_MEMORY} from './plan/known';
import {groupsIn, isEqual, pick} from './plan/merge';

export async function lastImport(
  db: Db,
  village: string,
): Promise<LastImport | null> {
  const last = await db
    .selectFrom('imports')
    .select(['id', 'village', 'fileName', 'createdAt', 'created', 'updated'])
    .where('village', '=', village)
    .executeTakeFirst();
  return last ?? null;
}

/** The entries that have a publisher, an event or anything else that would go with them. */
async function entriesInUse(trx: Trx, village: string): Promise<Set<string>> {
  const dependants = (await trx.introspection.getTables()).filter(
    ({name, columns}) =>
      name !== 'favourites' &&
      columns.some(column => column.name === 'entryId'),
  );
  const used = new Set<string>();
  for (const {name} of dependants) {
    const {rows} = await sql<{id: string}>`
      select id from entries
      where village = ${village} and id in (select "entryId" from ${sql.table(name)})
    `.execute(trx);
    rows.forEach(({id}) => used.add(id));
  }
  return used;
}

async function takeJournal(trx: Trx, village: string, id: string) {
  const taken = await trx
    .deleteFrom('imports')
    .where('village', '=', village)
    .where('id', '=', id)
    .returning('journal')
    .executeTakeFirst();
  if (!taken) {
    throw conflict('not_last_import', {
      fr: 'Cet import est déjà annulé, ou un autre l’a suivi.',
      en: 'This import is already undone, or another has followed it.',
    });
  }
  return JSON.parse(taken.journal) as Trace[];
}

/** Takes back what the last import wrote, wherever nobody has worked since. */
export function undoImport(
  db: Db,
  village: string,
  id: string,
): Promise<UndoResult> {
  return writeVillage(db, village, async trx => {
    const journal = await takeJournal(trx, village, id);
    const known = new Map(
      (await loadKnown(trx, village)).map(one => [one.id, one]),
    );
    const inUse = await entriesInUse(trx, village);
    const removed: string[] = [];
    const memories: ReturnType<typeof memoryRow>[] = [];
    const result = {restored: 0, kept: 0};

    for (const trace of journal) {
      const {entry, deleted} = known.get(trace.id) ?? {};
      if (!entry || deleted) {
        continue;
      }
      if ('createdAt' in trace) {
        if (entry.updatedAt === trace.createdAt && !inUse.has(entry.id)) {
          removed.push(entry.id);
        } else {
          result.kept += 1;
        }
        continue;
      }
      const changed = groupsIn(trace.after);
      const untouched = changed.filter(group =>
        isEqual(group, entry, trace.after),
      );
      if (untouched.length > 0) {
        await updateEntry(trx, entry.id, pick(trace.before, untouched));
        result.restored += 1;
      }
      result.kept += untouched.length < changed.length ? 1 : 0;
      memories.push(memoryRow(village, entry.id, trace.memory ?? NO_MEMORY));
    }

    await saveMemories(trx, memories);
    for (const ids of inBatches(removed)) {
      await eraseEntries(trx, ids);
      // Unlike a deleted entry, an undone one may be imported again.
      await trx.deleteFrom('importMemories').where('id', 'in', ids).execute();
    }
    return {removed: removed.length, ...result};
  });
}
