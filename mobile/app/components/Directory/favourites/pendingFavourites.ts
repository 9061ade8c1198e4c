import type {User} from '@village/contract/accounts/user';

import {receiveUser} from '../../../auth/account';
import {currentUser} from '../../../auth/session';
import {
  definePreference,
  readPreference,
  writePreference,
} from '../../../common/preferences';
import {callApi} from '../../../services/api/callApi';

/**
 * Hearts given (true) or taken back (false) that no account knows of yet: all
 * of a guest's, and a user's until the server has them.
 */
export const pendingFavourites = definePreference<Record<string, boolean>>(
  'favourites',
  {},
  {personal: true},
);

export function setFavourite(id: string, isFavourite: boolean): void {
  const pending = {...readPreference(pendingFavourites), [id]: isFavourite};
  // A guest who takes a heart back must not take it from the account later.
  if (!isFavourite && !currentUser()) {
    delete pending[id];
  }
  writePreference(pendingFavourites, pending);
}

/** A heart tapped again while its change was on the way stays to be sent. */
function settle(user: User, ids: string[], sent: boolean): void {
  if (user.id === currentUser()?.id) {
    receiveUser(user);
    const left = Object.entries(readPreference(pendingFavourites)).filter(
      ([id, wanted]) => wanted !== sent || !ids.includes(id),
    );
    writePreference(pendingFavourites, Object.fromEntries(left));
  }
}

function waiting(wanted: boolean): string[] {
  const pending = currentUser() ? readPreference(pendingFavourites) : {};
  return Object.keys(pending).filter(id => pending[id] === wanted);
}

async function sendChanges(): Promise<void> {
  const entryIds = waiting(true);
  if (entryIds.length > 0) {
    const user = await callApi('POST /me/favourites', {body: {entryIds}});
    settle(user, entryIds, true);
  }
  for (const id of waiting(false)) {
    const user = await callApi('DELETE /me/favourites/:id', {params: {id}});
    settle(user, [id], false);
  }
}

let sending = Promise.resolve();

/** Sends changes one after another. What fails stays for the next call. */
export function syncFavourites(): Promise<void> {
  sending = sending.then(sendChanges).catch(() => undefined);
  return sending;
}
