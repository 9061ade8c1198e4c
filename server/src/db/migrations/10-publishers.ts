import {
  belongsTo,
  index,
  mayPointTo,
  required,
  villageTable,
  type Schema,
} from './columns';

export async function up(db: Schema): Promise<void> {
  await villageTable(db, 'publisherRequests')
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('entryId', 'text', belongsTo('entries.id'))
    .addColumn('message', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('decidedAt', 'text')
    .execute();
  await index(db, 'publisherRequests', 'village', 'status').execute();
  await index(db, 'publisherRequests', 'userId').execute();

  await villageTable(db, 'invitations')
    .addColumn('entryId', 'text', column =>
      column.references('entries.id').onDelete('cascade'),
    )
    .addColumn('inviterId', 'text', mayPointTo('users.id'))
    .addColumn('tokenDigest', 'text', column => column.notNull().unique())
    .addColumn('expiresAt', 'text', required)
    .execute();
  await index(db, 'invitations', 'village').execute();
}
