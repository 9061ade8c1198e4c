import {getGenericPassword, setGenericPassword} from 'react-native-keychain';

import {clearTokens, loadTokens, saveTokens} from './tokens';

const tokens = {accessToken: 'access', refreshToken: 'refresh'};

test('the keychain holds the tokens alone, until they are cleared', async () => {
  await saveTokens({...tokens, user: {email: 'lea@example.org'}});
  expect(await loadTokens()).toEqual(tokens);
  await clearTokens();
  expect(await loadTokens()).toBeNull();
});

test('they can be read while the phone is locked, on this phone only', async () => {
  await saveTokens(tokens);
  expect(setGenericPassword.mock.calls[0][2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

test('an unreadable keychain means signed out', async () => {
  await saveTokens(tokens);
  getGenericPassword.mockRejectedValueOnce(new Error('Key invalidated'));
  expect(await loadTokens()).toBeNull();
});
