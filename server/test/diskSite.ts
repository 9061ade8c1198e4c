import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {sql} from 'kysely';
import {onTestFinished} from 'vitest';

import {Site} from './site';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'village-test-'));
  onTestFinished(() => rmSync(folder, {recursive: true, force: true}));
  return folder;
}

/** A site that other connections can open, until the test ends: a SQLite file, or PostgreSQL in that run. */
export async function diskSite({
  dataDir = scratchFolder(),
  onSqlite = !process.env.TEST_DATABASE_URL,
  mail = false,
} = {}) {
  const site = new Site();
  const environment = {DATA_DIR: dataDir, ...(onSqlite && {DATABASE_URL: ''})};
  await site.open({mail, environment});
  onTestFinished(() => site.close());
  return Object.assign(site, {settings: site.context.settings});
}

/** Every row of every table, in a form that compares across databases. */
export async function contentOf(db) {
  const content = {};
  for (const {name} of await db.introspection.getTables()) {
    const {rows} = await sql`select * from ${sql.table(name)}`.execute(db);
    content[name] = rows
      .map(row => JSON.stringify({...row, revision: undefined}))
      .sort();
  }
  return content;
}
