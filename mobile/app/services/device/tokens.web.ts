import type * as Phone from './tokens';

const KEY = 'village.tokens';

export const loadTokens: typeof Phone.loadTokens = async () => {
  try {
    return JSON.parse(localStorage.getItem(KEY) ?? 'null');
  } catch {
    return null;
  }
};

export const saveTokens: typeof Phone.saveTokens = async ({
  accessToken,
  refreshToken,
}) => localStorage.setItem(KEY, JSON.stringify({accessToken, refreshToken}));

export const clearTokens: typeof Phone.clearTokens = async () =>
  localStorage.removeItem(KEY);
