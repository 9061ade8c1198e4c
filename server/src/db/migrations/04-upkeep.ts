import {belongsTo, index, required, villageTable, type Schema} from './columns';

export async function up(db: Schema): Promise<void> {
  await villageTable(db, 'corrections')
    .addColumn('entryId', 'text', belongsTo('entries.id'))
    .addColumn('authorId', 'text', belongsTo('users.id'))
    .addColumn('changes', 'text', required)
    .addColumn('note', 'text', required)
    .addColumn('needsOperator', 'integer', required)
    .execute();
  await index(db, 'corrections', 'village', 'createdAt').execute();
  await index(db, 'corrections', 'entryId').execute();
  await index(db, 'corrections', 'authorId').execute();
}
