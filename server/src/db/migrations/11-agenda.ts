import {
  index,
  mayPointTo,
  required,
  villageTable,
  type Schema,
} from './columns';

export async function up(db: Schema): Promise<void> {
  await villageTable(db, 'publications')
    .addColumn('type', 'text', required)
    .addColumn('entryId', 'text', column =>
      column.references('entries.id').onDelete('cascade'),
    )
    .addColumn('authorId', 'text', mayPointTo('users.id'))
    .addColumn('requestId', 'text')
    .addColumn('title', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('hidden', 'integer', required)
    .addColumn('pushSent', 'integer', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('startAt', 'text')
    .addColumn('endAt', 'text')
    .addColumn('overAt', 'text')
    .addColumn('place', 'text')
    .addColumn('category', 'text')
    .addColumn('imageUrl', 'text')
    .execute();
  await index(db, 'publications', 'village', 'type', 'overAt').execute();
  await index(db, 'publications', 'village', 'type', 'createdAt').execute();
  await index(db, 'publications', 'entryId').execute();
  await index(db, 'publications', 'authorId', 'requestId').execute();
}
