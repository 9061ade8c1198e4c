import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

const service = 'session';

/** A keychain that cannot be read, as after a change of phone, means signed out. */
export async function loadTokens(): Promise<Tokens | null> {
  try {
    const saved = await getGenericPassword({service});
    return saved ? (JSON.parse(saved.password) as Tokens) : null;
  } catch {
    return null;
  }
}

export async function saveTokens({
  accessToken,
  refreshToken,
}: Tokens): Promise<void> {
  await setGenericPassword(
    service,
    JSON.stringify({accessToken, refreshToken}),
    // The background catch-up runs while the phone is locked.
    {service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY},
  );
}

export async function clearTokens(): Promise<void> {
  await resetGenericPassword({service});
}
