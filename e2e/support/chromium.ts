import {execFileSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

import {chromium} from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function machineChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return (
    process.env.CHROMIUM_PATH ||
    NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(
      path => existsSync(path),
    )
  );
}

/** Playwright's global set-up: fetches its Chromium if the machine has none. */
export default function ensureChromium(): void {
  if (!machineChromium() && !existsSync(chromium.executablePath())) {
    const cli = require.resolve('@playwright/test/cli');
    execFileSync(process.execPath, [cli, 'install', 'chromium'], {
      stdio: 'inherit',
    });
  }
}
