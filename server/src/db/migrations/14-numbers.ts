import {index, required, villageTable, type Schema} from './columns';

export async function up(db: Schema): Promise<void> {
  await villageTable(db, 'numbers')
    .addColumn('group', 'text', required)
    .addColumn('label', 'text', required)
    .addColumn('phone', 'text', required)
    .addColumn('note', 'text')
    .addColumn('validFrom', 'text')
    .addColumn('validTo', 'text')
    .addColumn('order', 'integer', required)
    .execute();
  await index(db, 'numbers', 'village').execute();
}
