import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';

const PROGRAM = join(__dirname, '../../dist/village.mjs');

export interface Server {
  url: string;
  pid: number;
  dataDir: string;
  /** The one-time link that it printed for its empty database. */
  setupLink: string;
  /** Runs a `village` command on its data, and gives what it printed. */
  cli(args: string[], input?: string): Promise<string>;
  stop(): Promise<void>;
}

/** The built server, on a free port and an empty data folder. */
export async function startServer(): Promise<Server> {
  const dataDir = await mkdtemp(join(tmpdir(), 'village-e2e-'));
  const env = {PATH: process.env.PATH, DATA_DIR: dataDir, PORT: '0'};
  const child = spawn(process.execPath, [PROGRAM, 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const setupLink = await new Promise<string>((resolve, reject) => {
    let printed = '';
    child.stdout.on('data', chunk => {
      printed += chunk;
      const [, link] = /(http\S+\/setup\?token=\S+)\n/.exec(printed) ?? [];
      if (link) {
        resolve(link);
      }
    });
    exit.then(() => reject(new Error('The server ended before it listened.')));
  });

  return {
    url: new URL(setupLink).origin,
    pid: child.pid!,
    dataDir,
    setupLink,
    async cli(args, input) {
      const run = promisify(execFile)(process.execPath, [PROGRAM, ...args], {
        env,
      });
      run.child.stdin?.end(input);
      return (await run).stdout;
    },
    async stop() {
      child.kill('SIGKILL');
      await exit;
      await rm(dataDir, {recursive: true, force: true});
    },
  };
}
