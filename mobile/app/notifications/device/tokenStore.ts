import {randomUUID} from 'expo-crypto';
import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'device';

export function newToken(): string {
  return randomUUID();
}

export async function loadToken(): Promise<string | null> {
  const saved = await getGenericPassword({service});
  return saved ? saved.password : null;
}

export async function saveToken(token: string): Promise<void> {
  await setGenericPassword(service, token, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}
