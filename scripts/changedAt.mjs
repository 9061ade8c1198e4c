import {readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';

/** When a file, or anything in a folder, last changed. Zero if it is absent. */
export function changedAt(path) {
  const stats = statSync(path, {throwIfNoEntry: false});
  const inside = stats?.isDirectory() ? readdirSync(path) : [];
  return Math.max(
    stats?.mtimeMs ?? 0,
    ...inside.map(name => changedAt(join(path, name))),
  );
}
