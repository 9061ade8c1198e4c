import type {User} from '@village/contract/accounts/user';

import {
  definePreference,
  forgetPersonalPreferences,
  readPreference,
  writePreference,
} from '../common/preferences';
import {
  accountLoaded,
  sessionExpired,
  signedOut,
  userReceived,
  type AccountState,
} from '../redux/accountSlice';
import {refreshReads} from '../redux/refreshReads';
import {serverData} from '../redux/serverData';
import {store} from '../redux/store';
import {forgetPersonalCopies} from '../services/api/copies';
import {setCrashUser} from '../services/crashReports/crashReports';
import {dropPersonalReplies} from '../services/storage/savedReplies';

const savedAccount = definePreference<AccountState>('account', {
  user: null,
  ownerId: null,
});

function change(action: Parameters<typeof store.dispatch>[0]): void {
  store.dispatch(action);
  const {account} = store.getState();
  writePreference(savedAccount, account);
  setCrashUser(account.user?.id ?? null);
}

function forgetPersonalData(): void {
  forgetPersonalPreferences();
  forgetPersonalCopies();
  store.dispatch(serverData.util.resetApiState());
}

/** Brings back who was signed in, once the preferences are loaded. */
export function restoreAccount(): void {
  change(accountLoaded(readPreference(savedAccount)));
}

export function receiveUser(user: User): void {
  const before = store.getState().account;
  if (JSON.stringify(before.user) === JSON.stringify(user)) {
    return;
  }
  if (before.ownerId && before.ownerId !== user.id) {
    forgetPersonalData();
  }
  change(userReceived(user));
  if (before.user?.id !== user.id) {
    refreshReads();
  }
}

/** Drafts and open forms stay, for the same person to finish after signing in. */
export function expireAccount(): void {
  change(sessionExpired());
  dropPersonalReplies();
  refreshReads();
}

export function leaveAccount(): void {
  change(signedOut());
  forgetPersonalData();
}
