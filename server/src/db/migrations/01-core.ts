import {
  belongsTo,
  bytes,
  index,
  mayPointTo,
  primaryKey,
  required,
  villageTable,
  type Schema,
} from './columns';

async function housekeeping(db: Schema): Promise<void> {
  await db.schema
    .createTable('secrets')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'text', required)
    .execute();
  await db.schema
    .createTable('throttles')
    .addColumn('key', 'text', primaryKey)
    .addColumn('count', 'integer', required)
    .addColumn('resetsAt', 'text', required)
    .execute();
  await db.schema
    .createTable('jobRuns')
    .addColumn('name', 'text', primaryKey)
    .addColumn('startedAt', 'text', required)
    .execute();
}

async function villages(db: Schema): Promise<void> {
  await db.schema
    .createTable('villages')
    .addColumn('slug', 'text', primaryKey)
    .addColumn('revision', 'bigint', required)
    .addColumn('name', 'text', required)
    .addColumn('foldedName', 'text', required)
    .addColumn('insee', 'text', required)
    .addColumn('postcode', 'text')
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('timezone', 'text', required)
    .addColumn('pictureUrl', 'text')
    .addColumn('welcome', 'text', required)
    .addColumn('townHallAddress', 'text', required)
    .addColumn('townHallPhone', 'text')
    .addColumn('townHallEmail', 'text')
    .addColumn('townHallWebsite', 'text')
    .addColumn('townHallHours', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await db.schema
    .createTable('villageLinks')
    .addColumn('village', 'text', belongsTo('villages.slug'))
    .addColumn('other', 'text', belongsTo('villages.slug'))
    .addColumn('declinedAt', 'text')
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('villageLinks_pk', ['village', 'other'])
    .execute();
  await index(db, 'villageLinks', 'other').execute();
}

async function accounts(db: Schema): Promise<void> {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', column => column.notNull().unique())
    .addColumn('passwordHash', 'text', required)
    .addColumn('displayName', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('topics', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('generation', 'integer', required)
    .addColumn('usedAt', 'text', required)
    .execute();
  await index(db, 'sessions', 'userId').execute();
  await db.schema
    .createTable('operators')
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('village', 'text', belongsTo('villages.slug'))
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('operators_pk', ['userId', 'village'])
    .execute();
  await index(db, 'operators', 'village').execute();
}

async function photos(db: Schema): Promise<void> {
  await villageTable(db, 'photos')
    .addColumn('uploaderId', 'text', mayPointTo('users.id'))
    .addColumn('holder', 'text')
    .addColumn('concealed', 'integer', required)
    .addColumn('thumb', bytes(db), required)
    .addColumn('image', bytes(db), required)
    .execute();
  await index(db, 'photos', 'holder').execute();
  await index(db, 'photos', 'uploaderId').execute();
}

export async function up(db: Schema): Promise<void> {
  await housekeeping(db);
  await villages(db);
  await accounts(db);
  await photos(db);
}
