import type {Session, User} from '@village/contract/accounts/user';

import {store} from '../redux/store';
import {callApi} from '../services/api/callApi';
import {keepSession, releaseTokens} from '../services/api/sessionTokens';
import {leaveAccount} from './account';

export function currentUser(): User | null {
  return store.getState().account.user;
}

/** Signs in with the reply of a quiet call that opens a session. */
export async function signInWith(call: Promise<Session>): Promise<void> {
  await keepSession(await call);
}

export async function deleteAccount(body: {password: string}): Promise<void> {
  await callApi('DELETE /me', {body, quiet: true});
  await releaseTokens();
  leaveAccount();
}

/** Works offline too: the device then only forgets its tokens. */
export async function signOut(): Promise<void> {
  const refreshToken = await releaseTokens();
  leaveAccount();
  if (refreshToken) {
    callApi('POST /auth/sign-out', {body: {refreshToken}, quiet: true}).catch(
      () => undefined,
    );
  }
}
