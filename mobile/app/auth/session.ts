import type {User} from '@village/contract/accounts/user';

import {store} from '../redux/store';
import {callApi} from '../services/api/callApi';
import {releaseTokens} from '../services/api/sessionTokens';
import {leaveAccount} from './account';

type Task = () => Promise<unknown>;

const partingTasks = new Set<Task>();

export function currentUser(): User | null {
  return store.getState().account.user;
}

/** Runs a task at each sign-out, while calls still carry the user's token. */
export function beforeSignOut(task: Task): () => void {
  partingTasks.add(task);
  return () => partingTasks.delete(task);
}

/** Works offline too; the server is told when it can be reached. */
export async function signOut(): Promise<void> {
  if (!store.getState().connection.isOffline) {
    await Promise.allSettled([...partingTasks].map(task => task()));
  }
  const refreshToken = await releaseTokens();
  leaveAccount();
  if (refreshToken) {
    callApi('POST /auth/sign-out', {body: {refreshToken}, quiet: true}).catch(
      () => undefined,
    );
  }
}
