import type {Session} from '@village/contract/accounts/user';
import {jwtDecode} from 'jwt-decode';

import {expireAccount, receiveUser} from '../../auth/account';
import {store} from '../../redux/store';
import {reportError} from '../crashReports/crashReports';
import {clearTokens, loadTokens, saveTokens} from '../device/tokens';
import {toApiError} from './ApiError';
import {exclusively} from './exclusively';

export type Renew = (refreshToken: string) => Promise<Session>;

interface Held {
  accessToken: string;
  refreshToken: string;
  /** By this device's clock. */
  renewAt: number;
  /** False when the keychain refused them, and so holds older ones. */
  isStored: boolean;
}

const RENEW_AHEAD_MS = 30_000;
const REFUSALS = [401, 422];

let held: Promise<Held | null> | undefined;
let renewal: Promise<string | null> | undefined;

function lifeOf(accessToken: string) {
  const {iat = 0, exp = 0} = jwtDecode(accessToken);
  return {issuedAt: iat * 1000, renewAt: exp * 1000 - RENEW_AHEAD_MS};
}

async function readKeychain(): Promise<Held | null> {
  const tokens = await loadTokens();
  return tokens && {...tokens, ...lifeOf(tokens.accessToken), isStored: true};
}

function heldTokens(): Promise<Held | null> {
  held ??= store.getState().account.user
    ? readKeychain().catch(() => null)
    : Promise.resolve(null);
  return held;
}

async function writeKeychain({accessToken, refreshToken}: Session) {
  // Counted from now, so that a phone set to the wrong time is not misled.
  const life = lifeOf(accessToken);
  const renewAt = Date.now() + life.renewAt - life.issuedAt;
  const isStored = await saveTokens({accessToken, refreshToken}).then(
    () => true,
    error => {
      reportError(error);
      return false;
    },
  );
  return {accessToken, refreshToken, renewAt, isStored};
}

export async function keepSession(session: Session): Promise<void> {
  held = writeKeychain(session);
  await held;
  receiveUser(session.user);
}

/** Forgets the tokens and gives back the last refresh token. */
export async function releaseTokens(): Promise<string | undefined> {
  await renewal?.catch(() => null);
  const refreshToken = await latestRefreshToken();
  held = Promise.resolve(null);
  await clearTokens().catch(reportError);
  return refreshToken;
}

/** Another browser tab may have rotated it since it was read. */
async function latestRefreshToken(): Promise<string | undefined> {
  const tokens = await heldTokens();
  return (tokens?.isStored === false ? tokens : await loadTokens())
    ?.refreshToken;
}

async function renewOrExpire(renew: Renew): Promise<string | null> {
  const before = held;
  const refreshToken = await latestRefreshToken();
  try {
    if (refreshToken) {
      const session = await renew(refreshToken);
      await keepSession(session);
      return session.accessToken;
    }
  } catch (error) {
    // Only a refusal ends the session: never a bad signal or a server fault.
    if (!REFUSALS.includes(toApiError(error).status)) {
      throw error;
    }
  }
  // A change of password refuses the old tokens while it brings new ones.
  if (held !== before) {
    return (await held)?.accessToken ?? null;
  }
  held = Promise.resolve(null);
  await clearTokens().catch(reportError);
  expireAccount();
  return null;
}

/**
 * Replaces a token, once for all the calls that ask together or that carried
 * the same one. Null when the session is over.
 */
export async function renewAccessToken(
  renew: Renew,
  stale: string | undefined,
): Promise<string | null> {
  const current = (await heldTokens())?.accessToken;
  if (current !== stale) {
    return current ?? null;
  }
  renewal ??= exclusively('session', () => renewOrExpire(renew)).finally(() => {
    renewal = undefined;
  });
  return renewal;
}

export async function accessTokenFrom(renew: Renew): Promise<string | null> {
  const tokens = await heldTokens();
  if (tokens && Date.now() < tokens.renewAt) {
    return tokens.accessToken;
  }
  return store.getState().account.user
    ? renewAccessToken(renew, tokens?.accessToken)
    : null;
}
