import {loadToken, newToken, saveToken} from './tokenStore';

let token: Promise<string> | undefined;

async function loadOrMake(): Promise<string> {
  const saved = await loadToken().catch(() => null);
  if (saved) {
    return saved;
  }
  const made = newToken();
  // One that cannot be kept serves until the app closes.
  await saveToken(made).catch(() => undefined);
  return made;
}

/** The secret by which the server knows this device. */
export function deviceToken(): Promise<string> {
  token ??= loadOrMake();
  return token;
}
