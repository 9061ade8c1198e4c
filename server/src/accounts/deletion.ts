import {operatorIdsOf, rolesOf} from './roles';

import type {Db} from '../db/tables';
import {bumpRevisions, lockUser, transact} from '../db/write';
import {features} from '../features';
import {conflict} from '../http/refusals';

export function deleteAccount(db: Db, userId: string): Promise<void> {
  return transact(db, async trx => {
    const roles = await rolesOf(trx, userId);
    // Locked first, so that two last operators cannot both leave at once.
    await bumpRevisions(trx, roles.keys());
    await lockUser(trx, userId);
    for (const [village, {isOperator}] of roles) {
      if (isOperator && (await operatorIdsOf(trx, village)).length === 1) {
        throw conflict('last_operator', {
          fr: 'Vous êtes la seule personne à gérer votre village. Invitez un autre gestionnaire avant de supprimer votre compte.',
          en: 'You are the only operator of your village. Invite another before deleting your account.',
        });
      }
    }
    for (const feature of features) {
      await bumpRevisions(trx, (await feature.forgetUser?.(trx, userId)) ?? []);
    }
    await trx.deleteFrom('users').where('id', '=', userId).execute();
  });
}
