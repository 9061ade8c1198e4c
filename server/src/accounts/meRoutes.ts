import {
  deleteAccountSchema,
  newPasswordSchema,
  profileSchema,
} from '@village/contract/accounts/schemas';

import type {Context} from '../context';
import {transact} from '../db/write';
import type {Api} from '../http/api';
import {Refusal, found} from '../http/refusals';
import {deleteAccount} from './deletion';
import {hashPassword, isRightPassword} from './passwords';
import {openSession} from './sessions';
import {loadUser, setPassword, userById} from './store';

export function meRoutes(api: Api, context: Context): void {
  const {db} = context;

  async function confirmPassword(
    userId: string,
    password: string,
    ip: string,
  ): Promise<void> {
    const user = found(await userById(db, userId));
    if (!(await isRightPassword(db, user, {email: user.email, password, ip}))) {
      const text = {
        fr: 'Ce mot de passe est incorrect.',
        en: 'This password is wrong.',
      };
      throw new Refusal(403, 'wrong_password', text, {password: text});
    }
  }

  api.route(
    'GET /me',
    {summary: 'Gives the signed-in account', access: 'user'},
    ({caller}) => loadUser(db, caller.id),
  );

  api.route(
    'PATCH /me',
    {
      summary: 'Changes the name that others see',
      access: 'user',
      body: profileSchema,
    },
    async ({caller, body, language}) => {
      await db
        .updateTable('users')
        .set({...body, language})
        .where('id', '=', caller.id)
        .execute();
      return loadUser(db, caller.id);
    },
  );

  api.route(
    'PUT /me/password',
    {
      summary: 'Changes the password, ends every old token and gives new ones',
      access: 'user',
      body: newPasswordSchema,
    },
    async ({caller, body, request}) => {
      await confirmPassword(caller.id, body.password, request.ip);
      const passwordHash = await hashPassword(body.newPassword);
      await transact(db, trx => setPassword(trx, caller.id, passwordHash));
      return openSession(context, api.app.jwt, caller.id);
    },
  );

  api.route(
    'DELETE /me',
    {
      summary: 'Deletes the account and what it posted, in every village',
      access: 'user',
      body: deleteAccountSchema,
    },
    async ({caller, body, request}) => {
      await confirmPassword(caller.id, body.password, request.ip);
      await deleteAccount(db, caller.id);
    },
  );
}
