import {once} from 'node:events';

import {HOME} from './data/villages';
import {startDemo, type Demo} from './startDemo';

const SIGN_INS = [
  ['Operator', HOME],
  ['Shopkeeper', 'baker'],
  ['Club president', 'president'],
  ['Resident', 'camille'],
] as const;

function welcome({server, stage, password}: Demo): string {
  const line = (label: string, value: string) =>
    `  ${label.padEnd(16)}${value}`;
  return [
    `The demo is ready: ${server.url}/${HOME}`,
    '',
    ...SIGN_INS.map(([role, who]) =>
      line(role, stage.sessionOf(who).user.email),
    ),
    line('Password', password),
    '',
    'Everything in it is invented. Ctrl+C stops it and erases its data.',
  ].join('\n');
}

async function main(): Promise<void> {
  const interrupted = Promise.race(
    ['SIGINT', 'SIGTERM', 'SIGHUP'].map(signal => once(process, signal)),
  );
  // An empty PORT leaves the server its usual one.
  const demo = await startDemo({PORT: '', ...process.env});
  console.log(welcome(demo));
  await interrupted;
  await demo.server.stop();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
