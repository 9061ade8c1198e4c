import {
  credentialsSchema,
  refreshSchema,
  signUpSchema,
} from '@village/contract/accounts/schemas';
import {HOUR_MS} from '@village/contract/time/days';

import type {Context} from '../context';
import {spend} from '../db/throttle';
import type {Api} from '../http/api';
import {Refusal, conflict, tooFast} from '../http/refusals';
import {hashPassword, isRightPassword} from './passwords';
import {closeSession, openSession, refreshSession} from './sessions';
import {createUser, userByEmail} from './store';

/** Leaves room for a full village hall on one Wi-Fi, mistakes included. */
const SIGN_UPS_PER_HOUR = 600;

export function authRoutes(api: Api, context: Context): void {
  const {db} = context;
  const {jwt} = api.app;

  api.route(
    'POST /auth/sign-up',
    {
      summary: 'Creates an account, which accepts the terms',
      access: 'anyone',
      body: signUpSchema,
    },
    async ({body: {email, password, displayName}, language, request}) => {
      if (
        !(await spend(db, {
          key: `sign-up ${request.ip}`,
          limit: SIGN_UPS_PER_HOUR,
          windowMs: HOUR_MS,
        }))
      ) {
        throw tooFast();
      }
      const userId = await createUser(db, {
        email,
        displayName,
        language,
        passwordHash: await hashPassword(password),
      });
      if (!userId) {
        const text = {
          fr: 'Un compte existe déjà avec cette adresse. Connectez-vous.',
          en: 'This address already has an account. Sign in instead.',
        };
        throw conflict('email_taken', text, 'email');
      }
      return openSession(context, jwt, userId);
    },
  );

  api.route(
    'POST /auth/sign-in',
    {
      summary: 'Signs in',
      access: 'anyone',
      body: credentialsSchema,
      status: 200,
    },
    async ({body, request}) => {
      const user = await userByEmail(db, body.email);
      if (
        !(await isRightPassword(db, user, {...body, ip: request.ip})) ||
        !user
      ) {
        const text = {
          fr: 'Adresse e-mail ou mot de passe incorrect.',
          en: 'Wrong e-mail address or password.',
        };
        throw new Refusal(401, 'wrong_credentials', text, {password: text});
      }
      return openSession(context, jwt, user.id);
    },
  );

  api.route(
    'POST /auth/refresh',
    {
      summary: 'Trades a refresh token for new tokens',
      access: 'anyone',
      body: refreshSchema,
      status: 200,
    },
    ({body}) => refreshSession(context, jwt, body.refreshToken),
  );

  api.route(
    'POST /auth/sign-out',
    {
      summary: 'Ends this device’s tokens',
      access: 'anyone',
      body: refreshSchema,
    },
    ({body}) => closeSession(context, body.refreshToken),
  );
}
