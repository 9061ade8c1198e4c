import {
  forgottenPasswordSchema,
  resetPasswordSchema,
} from '@village/contract/accounts/schemas';
import type {Language} from '@village/contract/language';
import {HOUR_MS} from '@village/contract/time/days';

import type {Context} from '../context';
import type {Secret} from '../db/secret';
import {spend} from '../db/throttle';
import {lockUser, transact} from '../db/write';
import type {Api} from '../http/api';
import {forbidden, tooFast} from '../http/refusals';
import {logFailure} from '../log';
import {siteUrl} from '../settings';
import {isSameToken, sign} from '../signing';
import {hashPassword} from './passwords';
import {openSession} from './sessions';
import {setPassword, userByEmail, userById} from './store';
import type {UserRow} from './tables';

export const RESET_HOURS = 24;

/** It signs the current password's hash, so it stops working once used. */
function resetToken(
  secret: Secret,
  {id, passwordHash}: UserRow,
  until: number,
): string {
  return `${id}.${until}.${sign(secret, 'reset', id, until, passwordHash)}`;
}

export function resetLink({settings, secret}: Context, user: UserRow): string {
  const token = resetToken(secret, user, Date.now() + RESET_HOURS * HOUR_MS);
  return `${siteUrl(settings)}/reset-password?token=${token}`;
}

function resetMail(link: string, language: Language) {
  return {
    fr: {
      subject: 'Choisir un nouveau mot de passe',
      text: `Pour choisir un nouveau mot de passe, ouvrez ce lien dans les ${RESET_HOURS} heures :\n\n${link}\n\nSi vous n’avez rien demandé, ignorez ce message.`,
    },
    en: {
      subject: 'Choose a new password',
      text: `To choose a new password, open this link within ${RESET_HOURS} hours:\n\n${link}\n\nIf you did not ask for it, ignore this message.`,
    },
  }[language];
}

export function passwordResetRoutes(api: Api, context: Context): void {
  const {db, secret, mailer} = context;

  api.route(
    'POST /auth/forgotten-password',
    {
      summary:
        'E-mails a reset link, if the server sends mail and the address has an account',
      access: 'anyone',
      body: forgottenPasswordSchema,
      status: 200,
    },
    async ({body: {email}, language}) => {
      if (!mailer) {
        return {byEmail: false};
      }
      if (
        !(await spend(db, {key: `reset ${email}`, limit: 5, windowMs: HOUR_MS}))
      ) {
        throw tooFast();
      }
      const user = await userByEmail(db, email);
      if (user) {
        // Not awaited: the reply's timing must not tell who has an account.
        mailer({
          to: email,
          ...resetMail(resetLink(context, user), language),
        }).catch(error => logFailure('Sending a reset link', error));
      }
      return {byEmail: true};
    },
  );

  api.route(
    'POST /auth/reset-password',
    {
      summary: 'Sets a new password from a reset link',
      access: 'anyone',
      body: resetPasswordSchema,
      status: 200,
    },
    async ({body: {token, password}}) => {
      const [userId = '', until] = token.split('.');
      const passwordHash = await hashPassword(password);
      await transact(db, async trx => {
        await lockUser(trx, userId);
        const user = await userById(trx, userId);
        if (
          !user ||
          Number(until) < Date.now() ||
          !isSameToken(token, resetToken(secret, user, Number(until)))
        ) {
          throw forbidden({
            fr: 'Ce lien a expiré ou a déjà servi. Demandez-en un nouveau.',
            en: 'This link has expired or has already been used. Ask for a new one.',
          });
        }
        await setPassword(trx, userId, passwordHash);
      });
      return openSession(context, api.app.jwt, userId);
    },
  );
}
