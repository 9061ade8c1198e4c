import {migrate} from './db/migrate';
import {openDatabase} from './db/open';
import {loadSecret} from './db/secret';
import type {Db} from './db/tables';
import {createMailer, type Mailer} from './mail/mailer';
import type {Settings} from './settings';
import {VillageLookup} from './villages/lookup';

/** What routes, commands and scheduled jobs all work with. */
export interface Context {
  settings: Settings;
  db: Db;
  /** Signs tokens and links. Made at random with the database, and kept in it. */
  secret: string;
  /** Absent unless `SMTP_URL` is set. */
  mailer?: Mailer;
  villages: VillageLookup;
}

export async function openContext(settings: Settings): Promise<Context> {
  const db = await openDatabase(settings);
  try {
    await migrate(db);
    return {
      settings,
      db,
      secret: await loadSecret(db),
      mailer: createMailer(settings),
      villages: new VillageLookup(db),
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
