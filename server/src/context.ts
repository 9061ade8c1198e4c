import {keepBackup} from './backups/rotation';
import {LATEST_SCHEMA, migrate, schemaOf} from './db/migrate';
import {openDatabase} from './db/open';
import {Secret} from './db/secret';
import type {Db} from './db/tables';
import {createMailer, type Mailer} from './mail/mailer';
import type {Settings} from './settings';
import {VillageLookup} from './villages/lookup';

/** What routes, commands and scheduled jobs all work with. */
export interface Context {
  settings: Settings;
  db: Db;
  secret: Secret;
  /** Absent unless `SMTP_URL` is set. */
  mailer?: Mailer;
  villages: VillageLookup;
}

async function upgrade(db: Db, settings: Settings): Promise<void> {
  const schema = await schemaOf(db);
  if (schema === LATEST_SCHEMA) {
    return;
  }
  if (schema) {
    const file = await keepBackup(settings, 'before-migration');
    console.error(`Upgrading the database. Its former state is in ${file}`);
  }
  await migrate(db);
}

export async function openContext(settings: Settings): Promise<Context> {
  const db = await openDatabase(settings);
  try {
    await upgrade(db, settings);
    const secret = new Secret(db);
    await secret.refresh();
    return {
      settings,
      db,
      secret,
      mailer: createMailer(settings),
      villages: new VillageLookup(db),
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
