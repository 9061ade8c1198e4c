import {
  belongsTo,
  index,
  primaryKey,
  required,
  villageTable,
  type Schema,
} from './columns';

export async function up(db: Schema): Promise<void> {
  await villageTable(db, 'importDrafts')
    .addColumn('fileName', 'text', required)
    .addColumn('content', 'text', required)
    .execute();
  await index(db, 'importDrafts', 'village').execute();

  await villageTable(db, 'imports')
    .addColumn('fileName', 'text', required)
    .addColumn('created', 'integer', required)
    .addColumn('updated', 'integer', required)
    .addColumn('journal', 'text', required)
    .execute();
  await index(db, 'imports', 'village').unique().execute();

  // `id` is an entry's, with no reference: the memory outlives the entry.
  await db.schema
    .createTable('importMemories')
    .addColumn('id', 'text', primaryKey)
    .addColumn('village', 'text', belongsTo('villages.slug'))
    .addColumn('memory', 'text', required)
    .execute();
  await index(db, 'importMemories', 'village').execute();
}
