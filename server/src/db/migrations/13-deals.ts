import {
  belongsTo,
  index,
  mayPointTo,
  required,
  villageTable,
  type Schema,
} from './columns';

export async function up(db: Schema): Promise<void> {
  await villageTable(db, 'deals')
    .addColumn('entryId', 'text', belongsTo('entries.id'))
    .addColumn('authorId', 'text', mayPointTo('users.id'))
    .addColumn('title', 'text', required)
    .addColumn('conditions', 'text', required)
    .addColumn('code', 'text')
    .addColumn('validFrom', 'text', required)
    .addColumn('validTo', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('pushSent', 'integer', required)
    .execute();
  await index(db, 'deals', 'village', 'validTo').execute();
  await index(db, 'deals', 'entryId').execute();
}
