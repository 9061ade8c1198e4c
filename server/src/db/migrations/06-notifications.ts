import {
  belongsTo,
  index,
  mayPointTo,
  primaryKey,
  required,
  villageTable,
  type Schema,
} from './columns';

async function notifications(db: Schema): Promise<void> {
  await db.schema
    .createTable('sequences')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'bigint', required)
    .execute();
  await villageTable(db, 'notifications')
    .addColumn('sequence', 'bigint', column => column.notNull().unique())
    .addColumn('userId', 'text', column =>
      column.references('users.id').onDelete('cascade'),
    )
    .addColumn('authorId', 'text', column =>
      column.references('users.id').onDelete('cascade'),
    )
    .addColumn('topics', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('target', 'text')
    .addColumn('usefulUntil', 'text', required)
    .addColumn('readAt', 'text')
    .addColumn('awaitsMail', 'integer', required)
    .addColumn('composed', 'integer', required)
    .execute();
  await index(db, 'notifications', 'userId', 'sequence').execute();
  await index(db, 'notifications', 'village', 'composed').execute();
  for (const column of ['authorId', 'target', 'awaitsMail']) {
    await index(db, 'notifications', column).execute();
  }
  await db.schema
    .createTable('audiences')
    .addColumn('notificationId', 'text', belongsTo('notifications.id'))
    .addColumn('audience', 'text', required)
    .addColumn('sequence', 'bigint', required)
    .addPrimaryKeyConstraint('audiences_pk', ['notificationId', 'audience'])
    .execute();
  await index(db, 'audiences', 'audience', 'sequence').execute();
  await db.schema
    .createTable('notificationKeys')
    .addColumn('key', 'text', primaryKey)
    .addColumn('createdAt', 'text', required)
    .execute();
}

async function devices(db: Schema): Promise<void> {
  await db.schema
    .createTable('devices')
    .addColumn('id', 'text', primaryKey)
    .addColumn('platform', 'text', required)
    .addColumn('sessionId', 'text', mayPointTo('sessions.id'))
    .addColumn('updatedAt', 'text', required)
    .execute();
  await index(db, 'devices', 'sessionId').execute();
  await db.schema
    .createTable('subscriptions')
    .addColumn('deviceId', 'text', belongsTo('devices.id'))
    .addColumn('audience', 'text', required)
    .addColumn('since', 'bigint', required)
    .addPrimaryKeyConstraint('subscriptions_pk', ['deviceId', 'audience'])
    .execute();
  await index(db, 'subscriptions', 'audience').execute();
}

async function accounts(db: Schema): Promise<void> {
  await db.schema
    .createTable('spentPushes')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('createdAt', 'text', required)
    .execute();
  await index(db, 'spentPushes', 'userId').execute();
  await db.schema
    .createTable('mailOptOuts')
    .addColumn('userId', 'text', column =>
      belongsTo('users.id')(column).primaryKey(),
    )
    .execute();
}

export async function up(db: Schema): Promise<void> {
  await notifications(db);
  await devices(db);
  await accounts(db);
}
