import {
  belongsTo,
  index,
  mayPointTo,
  required,
  villageTable,
  type Schema,
} from './columns';

export async function up(db: Schema): Promise<void> {
  await villageTable(db, 'polls')
    .addColumn('question', 'text', required)
    .addColumn('options', 'text', required)
    .addColumn('opensAt', 'text', required)
    .addColumn('closesAt', 'text', required)
    .addColumn('createdBy', 'text', mayPointTo('users.id'))
    .execute();
  await index(db, 'polls', 'village', 'closesAt').execute();

  await villageTable(db, 'votes')
    .addColumn('pollId', 'text', belongsTo('polls.id'))
    .addColumn('userId', 'text', mayPointTo('users.id'))
    .addColumn('optionId', 'text', required)
    .execute();
  await index(db, 'votes', 'userId', 'pollId').unique().execute();
  await index(db, 'votes', 'pollId', 'optionId').execute();
}
