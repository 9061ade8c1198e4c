import {
  belongsTo,
  index,
  primaryKey,
  required,
  villageTable,
  type Schema,
} from './columns';

export async function up(db: Schema): Promise<void> {
  await villageTable(db, 'conversations')
    .addColumn('itemType', 'text', required)
    .addColumn('itemId', 'text', required)
    .addColumn('itemTitle', 'text', required)
    .addColumn('ownerId', 'text', belongsTo('users.id'))
    .addColumn('starterId', 'text', belongsTo('users.id'))
    .addColumn('lastMessageAt', 'text', required)
    .execute();
  await index(db, 'conversations', 'starterId', 'itemId').unique().execute();
  await index(db, 'conversations', 'ownerId').execute();

  await db.schema
    .createTable('messages')
    .addColumn('id', 'text', primaryKey)
    .addColumn('conversationId', 'text', belongsTo('conversations.id'))
    .addColumn('fromId', 'text', required)
    .addColumn('toId', 'text', required)
    .addColumn('requestId', 'text')
    .addColumn('body', 'text', required)
    .addColumn('unread', 'integer', required)
    .addColumn('hidden', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await index(db, 'messages', 'conversationId', 'createdAt').unique().execute();
  await index(db, 'messages', 'toId', 'unread', 'conversationId').execute();
}
