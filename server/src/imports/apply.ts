import type {Instant} from '@village/contract/api';
import type {ImportOrder} from '@village/contract/imports/imports';

import type {Db, Trx} from '../db/tables';
import {newId, now} from '../db/values';
import {writeVillage} from '../db/write';
import {type NewEntry, newEntryRow, toColumns} from '../entries/rows';
import {ensureRoomFor, insertEntries} from '../entries/store';
import type {EntryRow} from '../entries/tables';
import type {VillageRecord} from '../villages/lookup';
import {loadKnown, memoryRow, saveMemories} from './memories';
import {mapPaced} from './pace';
import {countOf} from './plan/describe';
import type {Memory} from './plan/known';
import {pick} from './plan/merge';
import {planImport} from './plan/plan';
import type {Step} from './plan/step';
import type {Values} from './rows/candidate';
import {readRows} from './rows/readRows';
import type {Table} from './table';

export interface ImportJob {
  village: VillageRecord;
  fileName: string;
  table: Table;
  order: ImportOrder;
}

/** What undoing needs to know of one entry. */
export type Trace =
  | {id: string; createdAt: Instant}
  | {id: string; before: Values; after: Values; memory: Memory | null};

export async function plan(db: Db, {village, table, order}: ImportJob) {
  const candidates = await readRows(table, village, order);
  const known = await loadKnown(db, village.slug);
  return {known, steps: await planImport(table, candidates, known, order)};
}

/** The plan, refused as the import itself would be. */
export async function rehearse(db: Db, job: ImportJob): Promise<Step[]> {
  const {steps} = await plan(db, job);
  await ensureRoomFor(db, job.village.slug, countOf(steps, 'create'));
  return steps;
}

async function revisionOf(db: Db, slug: string): Promise<number> {
  const {revision} = await db
    .selectFrom('villages')
    .select('revision')
    .where('slug', '=', slug)
    .executeTakeFirstOrThrow();
  return revision;
}

async function prepare(db: Db, job: ImportJob) {
  const {slug} = job.village;
  const revision = await revisionOf(db, slug);
  const steps = await rehearse(db, job);
  const created: EntryRow[] = [];
  const updated = new Map<string, Partial<EntryRow>>();
  const memories: ReturnType<typeof memoryRow>[] = [];
  const journal: Trace[] = [];

  await mapPaced(steps, ({action, known, values, changed, memory}) => {
    if (action === 'create' && memory) {
      const row = newEntryRow(slug, values as NewEntry);
      created.push(row);
      memories.push(memoryRow(slug, row.id, memory));
      journal.push({id: row.id, createdAt: row.updatedAt});
    } else if (known?.entry && memory) {
      if (action === 'update') {
        updated.set(known.id, toColumns(values));
      }
      const row = memoryRow(slug, known.id, memory);
      if (row.memory !== JSON.stringify(known.memory)) {
        memories.push(row);
        const before = pick(known.entry, changed);
        journal.push({
          id: known.id,
          before,
          after: values,
          memory: known.memory,
        });
      }
    }
  });
  return {
    revision,
    steps,
    created,
    updated,
    memories,
    journal: JSON.stringify(journal),
  };
}

async function write(
  trx: Trx,
  {village: {slug: village}, fileName}: ImportJob,
  {created, updated, memories, journal}: Awaited<ReturnType<typeof prepare>>,
): Promise<void> {
  await insertEntries(trx, village, created);
  for (const [id, columns] of updated) {
    await trx
      .updateTable('entries')
      .set(columns)
      .where('id', '=', id)
      .execute();
  }
  await saveMemories(trx, memories);

  // An import that changes nothing leaves the previous one undoable.
  if (created.length + updated.size > 0) {
    await trx.deleteFrom('imports').where('village', '=', village).execute();
    await trx
      .insertInto('imports')
      .values({
        id: newId(),
        village,
        createdAt: now(),
        fileName,
        created: created.length,
        updated: updated.size,
        journal,
      })
      .execute();
  }
}

/**
 * Applies a file in one transaction. The work is prepared before the village is
 * locked, and again inside only if someone wrote to the village meanwhile.
 */
export async function applyImport(db: Db, job: ImportJob): Promise<Step[]> {
  const {slug} = job.village;
  const early = await prepare(db, job);
  return writeVillage(db, slug, async trx => {
    const isCurrent = (await revisionOf(trx, slug)) === early.revision + 1;
    const prepared = isCurrent ? early : await prepare(trx, job);
    await write(trx, job, prepared);
    return prepared.steps;
  });
}
