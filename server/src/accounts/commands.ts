import {createInterface} from 'node:readline/promises';
import {Writable} from 'node:stream';

import {
  forgottenPasswordSchema,
  signUpSchema,
} from '@village/contract/accounts/schemas';
import type {Command} from 'commander';

import {withContext} from '../cli/withContext';
import {writeVillage} from '../db/write';
import {validated} from '../http/refusals';
import {requireVillage} from '../villages/store';
import {RESET_HOURS, resetLink} from './passwordReset';
import {hashPassword} from './passwords';
import {makeOperator, userByEmail} from './store';

/** The first line of standard input, which a terminal does not echo. */
async function readPassword(): Promise<string> {
  const terminal = Boolean(process.stdin.isTTY);
  const silent = new Writable({write: (_chunk, _encoding, done) => done()});
  const lines = createInterface({
    input: process.stdin,
    output: silent,
    terminal,
  });
  if (terminal) {
    console.error('Type the password, then Enter:');
  }
  const {value = ''} = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return value;
}

export function accountCommands(program: Command): void {
  program
    .command('operator <slug> <email>')
    .description(
      'make or reset an operator’s account; the password comes on standard input',
    )
    .action((slug: string, address: string) =>
      withContext(async context => {
        const village = await requireVillage(context, slug);
        const {password, ...account} = validated(signUpSchema, {
          email: address,
          password: await readPassword(),
          displayName: 'Mairie',
        });
        const user = {
          ...account,
          passwordHash: await hashPassword(password),
          language: 'fr' as const,
        };
        await writeVillage(context.db, slug, trx =>
          makeOperator(trx, slug, user),
        );
        console.log(`${account.email} is an operator of ${village.name}.`);
      }),
    );

  program
    .command('reset-link <email>')
    .description(
      `print a link, good once and for ${RESET_HOURS} hours, that lets a user choose a new password`,
    )
    .action((address: string) =>
      withContext(async context => {
        const {email} = validated(forgottenPasswordSchema, {email: address});
        const user = await userByEmail(context.db, email);
        if (!user) {
          throw new Error(`No account has the address ${email}.`);
        }
        console.log(resetLink(context, user));
      }),
    );
}
