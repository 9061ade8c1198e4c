#!/usr/bin/env node
import {Command} from 'commander';

import {features} from '../features';
import {refusalFor} from '../http/failures';
import {Refusal} from '../http/refusals';
import {serve} from './serve';
import {withContext} from './withContext';

function causeOf(error: unknown): string {
  const faults = Object.entries(
    error instanceof Refusal ? (error.faults ?? {}) : {},
  );
  if (faults.length > 0) {
    return faults.map(([field, text]) => `${field}: ${text.en}`).join(' ');
  }
  const {message, code} = error as NodeJS.ErrnoException;
  const cause = message || String(code);
  const refusal = refusalFor(error as Error);
  return refusal.status > 500 ? `${refusal.message} (${cause})` : cause;
}

const program = new Command('village')
  .description('Hosts the apps of a network of villages.')
  .showSuggestionAfterError(false);

program
  .command('serve')
  .description('serve the API and the browser app')
  .action(() => withContext(serve));

for (const feature of features) {
  feature.commands?.(program);
}

program.parseAsync().catch(error => {
  console.error(`error: ${causeOf(error).replace(/\s*\n\s*/g, ' ')}`);
  process.exitCode = 1;
});
