import {belongsTo, index, required, villageTable, type Schema} from './columns';

async function posts(db: Schema): Promise<void> {
  await villageTable(db, 'posts')
    .addColumn('type', 'text', required)
    .addColumn('ownerId', 'text', belongsTo('users.id'))
    .addColumn('requestId', 'text')
    .addColumn('title', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('photos', 'text', required)
    .addColumn('contactMode', 'text', required)
    .addColumn('phone', 'text')
    .addColumn('hidden', 'integer', required)
    .addColumn('resolvedAt', 'text')
    .addColumn('expiresAt', 'text', required)
    .addColumn('reminded', 'integer', required)
    .addColumn('priceCents', 'integer')
    .addColumn('kind', 'text')
    .addColumn('occurredOn', 'text')
    .addColumn('place', 'text')
    .addColumn('subject', 'text')
    .addColumn('colours', 'text')
    .addColumn('dropOff', 'text')
    .addColumn('profile', 'text')
    .addColumn('sightingCount', 'integer')
    .execute();
  await index(db, 'posts', 'village', 'type', 'createdAt').execute();
  await index(db, 'posts', 'ownerId').execute();
  await index(db, 'posts', 'expiresAt').execute();
}

export async function up(db: Schema): Promise<void> {
  await posts(db);

  await villageTable(db, 'sightings')
    .addColumn('reportId', 'text', belongsTo('posts.id'))
    .addColumn('authorId', 'text', belongsTo('users.id'))
    .addColumn('requestId', 'text')
    .addColumn('seenAt', 'text', required)
    .addColumn('place', 'text', required)
    .addColumn('note', 'text', required)
    .addColumn('photoUrl', 'text')
    .execute();
  await index(db, 'sightings', 'reportId', 'seenAt').execute();
  await index(db, 'sightings', 'authorId').execute();

  await db.schema
    .createTable('dismissedMatches')
    .addColumn('reportId', 'text', belongsTo('posts.id'))
    .addColumn('otherId', 'text', belongsTo('posts.id'))
    .addPrimaryKeyConstraint('dismissedMatches_pk', ['reportId', 'otherId'])
    .execute();
  await index(db, 'dismissedMatches', 'otherId').execute();
}
