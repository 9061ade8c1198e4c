import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {chownSync, existsSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const DEBIAN_HOME = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
function program(name) {
  const version =
    existsSync(DEBIAN_HOME) &&
    readdirSync(DEBIAN_HOME).sort((a, b) => b - a)[0];
  return version ? join(DEBIAN_HOME, version, 'bin', name) : name;
}

/** PostgreSQL refuses to run as root. */
function owner() {
  const id = flag => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid?.() === 0 ? {uid: id('-u'), gid: id('-g')} : {};
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A PostgreSQL of the test's own, on loopback and in a temporary folder. */
export async function startPostgres() {
  const [folder, user, port] = [
    mkdtempSync(join(tmpdir(), 'village-postgres-')),
    owner(),
    await freePort(),
  ];
  if (user.uid) {
    chownSync(folder, user.uid, user.gid);
  }
  const run = (name, ...args) =>
    execFileSync(program(name), ['-D', 'data', ...args], {
      ...user,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  const start = () =>
    run(
      'pg_ctl',
      '-l',
      'log',
      '-o',
      `-p ${port} -h 127.0.0.1 -k ${folder} -N 200`,
      'start',
    );
  const stop = () => run('pg_ctl', '-m', 'immediate', 'stop');

  run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      stop();
      rmSync(folder, {recursive: true});
    },
  };
}

/** Vitest's global set-up for `npm run test:postgres`. */
export async function setup() {
  const postgres = await startPostgres();
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres.remove;
}
