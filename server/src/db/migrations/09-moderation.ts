import {
  belongsTo,
  index,
  mayPointTo,
  required,
  villageTable,
  type Schema,
} from './columns';

function itemTable(db: Schema, name: string) {
  return villageTable(db, name)
    .addColumn('itemType', 'text', required)
    .addColumn('itemId', 'text', required);
}

async function items(db: Schema): Promise<void> {
  await itemTable(db, 'reports')
    .addColumn('reporterId', 'text', mayPointTo('users.id'))
    .addColumn('reason', 'text', required)
    .addColumn('resolved', 'integer', required)
    .addColumn('overruled', 'integer', required)
    .execute();
  await index(db, 'reports', 'itemId', 'itemType', 'reporterId')
    .unique()
    .execute();
  await index(db, 'reports', 'village', 'resolved', 'createdAt').execute();
  await index(db, 'reports', 'reporterId').execute();

  await itemTable(db, 'hiddenItems').addColumn('reason', 'text').execute();
  await index(db, 'hiddenItems', 'itemId', 'itemType').unique().execute();
  await index(db, 'hiddenItems', 'village', 'createdAt').execute();
}

async function people(db: Schema): Promise<void> {
  await db.schema
    .createTable('blocks')
    .addColumn('blockerId', 'text', belongsTo('users.id'))
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('blocks_pk', ['blockerId', 'userId'])
    .execute();
  await index(db, 'blocks', 'userId').execute();

  await db.schema
    .createTable('bars')
    .addColumn('village', 'text', belongsTo('villages.slug'))
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('bars_pk', ['village', 'userId'])
    .execute();
}

export async function up(db: Schema): Promise<void> {
  await items(db);
  await people(db);
  await db.schema
    .createTable('legalPages')
    .addColumn('village', 'text', belongsTo('villages.slug'))
    .addColumn('page', 'text', required)
    .addColumn('fr', 'text', required)
    .addColumn('en', 'text', required)
    .addColumn('editedAt', 'text', required)
    .addPrimaryKeyConstraint('legalPages_pk', ['village', 'page'])
    .execute();
}
