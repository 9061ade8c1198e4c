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
  /** The one-time link that it printed, if its database was empty. */
  setupLink: string;
  /** All that it has printed so far. */
  logs(): string;
  /** Runs a `village` command on its data, and gives what it printed. */
  cli(args: string[], input?: string): Promise<string>;
  /** Ends it with SIGKILL, and keeps its data. */
  kill(): Promise<void>;
  stop(): Promise<void>;
}

interface Options {
  /** Environment variables, such as `DATABASE_URL` or an earlier server's `DATA_DIR`. */
  settings?: Record<string, string>;
  program?: string;
  /** For a test that provokes failures: they are kept in `logs` but not shown. */
  quiet?: boolean;
}

/** The built server, by default on a free port and an empty data folder. */
export async function startServer({
  settings = {},
  program = PROGRAM,
  quiet = false,
}: Options = {}): Promise<Server> {
  const dataDir =
    settings.DATA_DIR ?? (await mkdtemp(join(tmpdir(), 'village-e2e-')));
  const env = {
    PATH: process.env.PATH,
    DATA_DIR: dataDir,
    PORT: '0',
    ...settings,
  };
  const child = spawn(process.execPath, [program, 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = once(child, 'close');
  let printed = '';
  child.stdout.on('data', chunk => (printed += chunk));
  child.stderr.on('data', chunk => {
    printed += chunk;
    if (!quiet) {
      process.stderr.write(chunk);
    }
  });

  await Promise.race([once(child.stdout, 'data'), exit]);
  const [, url] = /Listening on (\S+)/.exec(printed) ?? [];
  if (!url) {
    if (!settings.DATA_DIR) {
      await rm(dataDir, {recursive: true});
    }
    throw new Error(`The server ended before it listened: ${printed}`);
  }
  const kill = async () => {
    child.kill('SIGKILL');
    await exit;
  };

  return {
    url,
    pid: child.pid!,
    dataDir,
    setupLink: /http\S+\/setup\?token=\S+/.exec(printed)?.[0] ?? '',
    logs: () => printed,
    async cli(args, input) {
      const run = promisify(execFile)(process.execPath, [program, ...args], {
        env,
      });
      run.child.stdin?.end(input);
      return (await run).stdout;
    },
    kill,
    async stop() {
      await kill();
      await rm(dataDir, {recursive: true, force: true});
    },
  };
}
