import {primaryKey, required, type Schema} from './columns';

export async function up(db: Schema): Promise<void> {
  await db.schema
    .createTable('phoneApps')
    .addColumn('appId', 'text', primaryKey)
    .addColumn('village', 'text', column =>
      column.references('villages.slug').onDelete('cascade'),
    )
    .addColumn('androidFingerprints', 'text', required)
    .addColumn('appleTeamId', 'text')
    .execute();
}
