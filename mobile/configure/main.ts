import path from 'node:path';

import {configure} from './configure';

const [name] = process.argv.slice(2);

if (name) {
  configure(path.join(__dirname, '../villages', `${name}.json`)).then(
    app => console.log(`Builds now make ${app.name} (${app.appId}).`),
    (error: Error) => fail(`villages/${name}.json: ${error.message}`),
  );
} else {
  fail('Name a file of mobile/villages: npm run -w mobile configure -- local');
}

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}
