import type {PhoneApp} from '@village/contract/phoneApps/phoneApp';

import type {Context} from '../context';
import type {Db} from '../db/tables';
import {requireVillage} from '../villages/store';
import type {PhoneAppRow} from './tables';

export function listPhoneApps(db: Db): Promise<PhoneAppRow[]> {
  return db.selectFrom('phoneApps').selectAll().orderBy('appId').execute();
}

/** Adds an app, or replaces the one that has its id. */
export async function savePhoneApp(
  context: Context,
  app: PhoneApp,
): Promise<void> {
  if (app.androidFingerprints.length === 0 && !app.appleTeamId) {
    throw new Error(
      'Set androidFingerprints or appleTeamId: phones check who signed the app.',
    );
  }
  if (app.homeVillage) {
    await requireVillage(context, app.homeVillage);
  }
  const row = {
    appId: app.appId,
    village: app.homeVillage,
    androidFingerprints: JSON.stringify(app.androidFingerprints),
    appleTeamId: app.appleTeamId,
  };
  await context.db
    .insertInto('phoneApps')
    .values(row)
    .onConflict(conflict => conflict.column('appId').doUpdateSet(row))
    .execute();
}

export async function removePhoneApp(db: Db, appId: string): Promise<void> {
  const {numDeletedRows} = await db
    .deleteFrom('phoneApps')
    .where('appId', '=', appId)
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) {
    throw new Error(`No phone app has the id ${appId}.`);
  }
}
