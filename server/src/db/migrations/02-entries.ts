import {belongsTo, index, required, villageTable, type Schema} from './columns';

export async function up(db: Schema): Promise<void> {
  await villageTable(db, 'entries')
    .addColumn('kind', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('trade', 'text')
    .addColumn('description', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('phone', 'text')
    .addColumn('email', 'text')
    .addColumn('website', 'text')
    .addColumn('socialLinks', 'text', required)
    .addColumn('hours', 'text')
    .addColumn('schedule', 'text', required)
    .addColumn('hoursConfirmedAt', 'text')
    .addColumn('closure', 'text', required)
    .addColumn('logoUrl', 'text')
    .addColumn('active', 'integer', required)
    .addColumn('dropOffPoint', 'integer', required)
    .addColumn('howToJoin', 'text', required)
    .addColumn('yearlyFee', 'text', required)
    .addColumn('rna', 'text')
    .addColumn('activities', 'text', required)
    .addColumn('volunteerCalls', 'text', required)
    .addColumn('credit', 'text')
    .addColumn('dissolved', 'integer', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('deletedAt', 'text')
    .execute();
  await index(db, 'entries', 'village', 'deletedAt').execute();

  await db.schema
    .createTable('publishers')
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('entryId', 'text', belongsTo('entries.id'))
    .addColumn('village', 'text', belongsTo('villages.slug'))
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('publishers_pk', ['userId', 'entryId'])
    .execute();
  await index(db, 'publishers', 'entryId').execute();

  await db.schema
    .createTable('favourites')
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('entryId', 'text', belongsTo('entries.id'))
    .addPrimaryKeyConstraint('favourites_pk', ['userId', 'entryId'])
    .execute();
  await index(db, 'favourites', 'entryId').execute();
}
