import {setupSchema} from '@village/contract/accounts/schemas';

import {hashPassword} from '../accounts/passwords';
import {openSession} from '../accounts/sessions';
import {makeOperator} from '../accounts/store';
import type {Context} from '../context';
import type {Secret} from '../db/secret';
import {transact} from '../db/write';
import type {Api} from '../http/api';
import {forbidden} from '../http/refusals';
import {siteUrl} from '../settings';
import {isSameToken, sign} from '../signing';
import {createVillage, hasVillages} from './store';

const setupToken = (secret: Secret) => sign(secret, 'setup');

/** Works only until the first village exists. */
export function setupLink({settings, secret}: Context): string {
  return `${siteUrl(settings)}/setup?token=${setupToken(secret)}`;
}

const linkRefused = () =>
  forbidden({
    fr: 'Ce lien d’installation n’est pas valide, ou a déjà servi.',
    en: 'This set-up link is not valid, or has already been used.',
  });

export function setupRoutes(api: Api, context: Context): void {
  api.route(
    'POST /setup',
    {
      summary:
        'Creates the first village and its operator, with the link that the server prints',
      access: 'anyone',
      body: setupSchema,
    },
    async ({body: {token, village, operator}, language}) => {
      if (!isSameToken(token, setupToken(context.secret))) {
        throw linkRefused();
      }
      const passwordHash = await hashPassword(operator.password);
      const userId = await transact(context.db, async trx => {
        // Two uses of the link at once take turns on this row.
        await trx
          .updateTable('secrets')
          .set({name: 'signing'})
          .where('name', '=', 'signing')
          .execute();
        if (await hasVillages(trx)) {
          throw linkRefused();
        }
        await createVillage(trx, village);
        const {email, displayName} = operator;
        return makeOperator(trx, village.slug, {
          email,
          displayName,
          passwordHash,
          language,
        });
      });
      return openSession(context, api.app.jwt, userId);
    },
  );
}
