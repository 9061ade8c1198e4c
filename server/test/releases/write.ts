// `npm run fixtures`: records this release's database and backup, with the replies that they give.
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';

import Sqlite from 'better-sqlite3';

import {TestApi} from '../../../e2e/support/api';
import {startServer} from '../../../e2e/support/server';
import {fillSite} from './fillSite';

async function record(server, folder) {
  const api = new TestApi(server);
  const {readAll} = await fillSite(api);
  const recording = {
    at: new Date().toISOString(),
    reads: await readAll(server.url),
  };
  mkdirSync(folder, {recursive: true});
  writeFileSync(join(folder, 'replies.json'), JSON.stringify(recording));
  await api.cli('backup', join(folder, 'site.backup'));

  await server.kill();
  const file = join(server.dataDir, 'village.db');
  // Closing the last connection folds the log into the file.
  new Sqlite(file).exec('vacuum').close();
  writeFileSync(join(folder, 'village.db.gz'), gzipSync(readFileSync(file)));
  console.log(`Wrote ${folder}`);
}

const {version} = JSON.parse(readFileSync('package.json', 'utf8'));
startServer().then(server =>
  record(server, join(__dirname, version)).finally(server.stop),
);
