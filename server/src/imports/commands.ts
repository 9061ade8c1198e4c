import {stat, writeFile} from 'node:fs/promises';
import {basename} from 'node:path';

import type {EntryKind} from '@village/contract/directory/entry';
import type {ImportResult} from '@village/contract/imports/imports';
import {type Command, Option} from 'commander';

import {typedPath, withContext} from '../cli/withContext';
import type {Context} from '../context';
import {requireVillage} from '../villages/store';
import {applyImport, rehearse} from './apply';
import {exportDirectory} from './export';
import {toResult, withheldIn} from './plan/describe';
import {readApart} from './reading/readApart';
import {lastImport, undoImport} from './undo';

interface ImportFlags {
  kind?: EntryKind;
  withContacts?: boolean;
  dryRun?: boolean;
  json?: boolean;
}

function linesOf({skipped, warnings, ...counts}: ImportResult): string[] {
  return [
    ...skipped.map(({row, reason}) => `Row ${row} skipped: ${reason}`),
    ...warnings.map(({row, reason}) => `Row ${row}: ${reason}`),
    `${counts.created} created, ${counts.updated} updated, ${counts.unchanged} unchanged, ${skipped.length} skipped.`,
  ];
}

async function importFile(
  context: Context,
  slug: string,
  file: string,
  {kind, withContacts, dryRun, json}: ImportFlags,
): Promise<void> {
  const village = await requireVillage(context, slug);
  const path = typedPath(file);
  if (!(await stat(path).catch(() => null))?.isFile()) {
    throw new Error(`There is no file at ${path}.`);
  }
  const fileName = basename(path);
  const table = await readApart({path, fileName, commune: village});
  const job = {village, fileName, table, order: {kind, withContacts}};
  const steps = await (dryRun ? rehearse : applyImport)(context.db, job);
  const result = toResult(table, steps, 'en');
  if (json) {
    console.log(JSON.stringify(result));
    return;
  }
  const withheld = withheldIn(steps);
  const remarks = [
    table.elsewhere > 0 && `Rows of other communes: ${table.elsewhere}.`,
    withheld > 0 &&
      `Associations whose contact details are left out: ${withheld}. If they may be published, add --with-contacts.`,
    dryRun && 'Dry run: nothing was changed.',
  ];
  console.log([...linesOf(result), ...remarks].filter(Boolean).join('\n'));
}

async function undoLast(context: Context, slug: string): Promise<void> {
  const village = await requireVillage(context, slug);
  const last = await lastImport(context.db, slug);
  if (!last) {
    throw new Error(`${village.name} has no import to undo.`);
  }
  const {removed, restored, kept} = await undoImport(context.db, slug, last.id);
  console.log(
    `Undid ${last.fileName}: ${removed} removed, ${restored} restored, ${kept} kept for having been worked on since.`,
  );
}

async function exportFile(context: Context, slug: string, file?: string) {
  await requireVillage(context, slug);
  const csv = await exportDirectory(context.db, slug);
  if (file) {
    await writeFile(typedPath(file), csv);
  } else {
    process.stdout.write(csv);
  }
}

export function importCommands(program: Command): void {
  program
    .command('import <slug> <file>')
    .description('fill a directory from a CSV, XLSX or GeoJSON file')
    .addOption(
      new Option('--kind <kind>', 'the kind of rows that do not say').choices([
        'merchant',
        'association',
      ]),
    )
    .option(
      '--with-contacts',
      'publish associations’ addresses, positions, mobiles and e-mails',
    )
    .option('--dry-run', 'say what would happen, and change nothing')
    .option('--json', 'print the result as JSON')
    .action((slug: string, file: string, flags: ImportFlags) =>
      withContext(context => importFile(context, slug, file, flags)),
    );

  program
    .command('undo-import <slug>')
    .description('undo a village’s last import, keeping later edits')
    .action((slug: string) => withContext(context => undoLast(context, slug)));

  program
    .command('export <slug> [file]')
    .description('write a directory as CSV, to a file or standard output')
    .action((slug: string, file?: string) =>
      withContext(context => exportFile(context, slug, file)),
    );
}
