import {restoreAccount} from '../auth/account';
import {loadPreferences} from '../common/preferences';

let restoring: Promise<void> | undefined;

/** Loads the preferences and the account, once. A background task awaits it too. */
export function restoreStore(): Promise<void> {
  restoring ??= loadPreferences().then(restoreAccount);
  return restoring;
}
