import type * as Phone from './tokenStore';

const KEY = 'village.device';

// Unlike `randomUUID`, this exists on a page served without HTTPS too.
export const newToken: typeof Phone.newToken = () =>
  btoa(String.fromCharCode(...crypto.getRandomValues(new Uint8Array(24))));

export const loadToken: typeof Phone.loadToken = async () =>
  localStorage.getItem(KEY);

export const saveToken: typeof Phone.saveToken = async token =>
  localStorage.setItem(KEY, token);
