import {resolve} from 'node:path';

import {openContext, type Context} from '../context';
import {readSettings} from '../settings';

export async function withContext(
  work: (context: Context) => Promise<void>,
): Promise<void> {
  const context = await openContext(readSettings(process.env));
  try {
    await work(context);
  } finally {
    await context.db.destroy();
  }
}

/** A path as the user typed it: `npm run` moves to the project's root, and says where it was. */
export function typedPath(path: string): string {
  const viaNpm = process.env.npm_lifecycle_event === 'village';
  return resolve((viaNpm && process.env.INIT_CWD) || '.', path);
}
