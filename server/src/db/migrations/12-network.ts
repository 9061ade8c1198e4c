import {belongsTo, index, required, villageTable, type Schema} from './columns';

export async function up(db: Schema): Promise<void> {
  await villageTable(db, 'outsideVillages')
    .addColumn('name', 'text', required)
    .addColumn('postcode', 'text')
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('website', 'text')
    .addColumn('androidUrl', 'text')
    .addColumn('iosUrl', 'text')
    .execute();
  await index(db, 'outsideVillages', 'village').execute();

  await db.schema
    .createTable('exclusions')
    .addColumn('village', 'text', belongsTo('villages.slug'))
    .addColumn('itemId', 'text', required)
    .addColumn('target', 'text', required)
    .addColumn('itemVillage', 'text', belongsTo('villages.slug'))
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('exclusions_pk', ['village', 'itemId'])
    .execute();
}
