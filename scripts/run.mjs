import {spawnSync} from 'node:child_process';

/** Exits if the command fails. Standard output stays free for `village import --json`. */
export function run(command) {
  const {status} = spawnSync(command, {shell: true, stdio: ['ignore', 2, 2]});
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
