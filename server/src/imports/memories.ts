import type {Db, Trx} from '../db/tables';
import {toEntry} from '../entries/rows';
import {mapPaced} from './pace';
import {type Known, type Memory, NO_MEMORY} from './plan/known';
import {keysOfEntry} from './plan/match';

const ROWS_PER_STATEMENT = 500;

export function inBatches<Item>(items: Item[]): Item[][] {
  return Array.from(
    {length: Math.ceil(items.length / ROWS_PER_STATEMENT)},
    (_, at) =>
      items.slice(at * ROWS_PER_STATEMENT, (at + 1) * ROWS_PER_STATEMENT),
  );
}

/** Every entry that the village has or had, with what imports remember of it. */
export async function loadKnown(db: Db, village: string): Promise<Known[]> {
  const known = new Map<string, Known>();
  const memories = await db
    .selectFrom('importMemories')
    .select(['id', 'memory'])
    .where('village', '=', village)
    .execute();
  await mapPaced(memories, ({id, memory}) =>
    known.set(id, {id, entry: null, deleted: true, memory: JSON.parse(memory)}),
  );
  const rows = await db
    .selectFrom('entries')
    .selectAll()
    .where('village', '=', village)
    .execute();
  await mapPaced(rows, row =>
    known.set(row.id, {
      id: row.id,
      entry: toEntry(row),
      deleted: row.deletedAt !== null,
      memory: known.get(row.id)?.memory ?? null,
    }),
  );
  return [...known.values()];
}

export function memoryRow(village: string, id: string, memory: Memory) {
  return {id, village, memory: JSON.stringify(memory)};
}

export async function saveMemories(
  trx: Trx,
  rows: ReturnType<typeof memoryRow>[],
): Promise<void> {
  for (const batch of inBatches(rows)) {
    await trx
      .insertInto('importMemories')
      .values(batch)
      .onConflict(clash =>
        clash
          .column('id')
          .doUpdateSet(eb => ({memory: eb.ref('excluded.memory')})),
      )
      .execute();
  }
}

/** Keeps only the keys of entries about to be purged, so that no file revives them. */
export async function rememberPurged(trx: Trx, ids: string[]): Promise<void> {
  const rows = await trx
    .selectFrom('entries')
    .leftJoin('importMemories', 'importMemories.id', 'entries.id')
    .selectAll('entries')
    .select('importMemories.memory')
    .where('entries.id', 'in', ids)
    .execute();
  await saveMemories(
    trx,
    rows.map(({memory, ...row}) => {
      const {keys}: Memory = memory ? JSON.parse(memory) : NO_MEMORY;
      return memoryRow(row.village, row.id, {
        ...NO_MEMORY,
        keys: [...new Set([...keys, ...keysOfEntry(toEntry(row))])],
      });
    }),
  );
}
