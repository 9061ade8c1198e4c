import AsyncStorage from '@react-native-async-storage/async-storage';

import {reportError} from '../crashReports/crashReports';
import {keyOn, readShelf} from './keys';

export async function loadValues(): Promise<Record<string, unknown>> {
  try {
    return Object.fromEntries(await readShelf('preference'));
  } catch (error) {
    reportError(error);
    return {};
  }
}

/** Null removes the value. If storage fails, it lasts until the app closes. */
export function saveValue(name: string, value: unknown): void {
  const key = keyOn('preference', name);
  const saving =
    value === null || value === undefined
      ? AsyncStorage.removeItem(key)
      : AsyncStorage.setItem(key, JSON.stringify(value));
  saving.catch(reportError);
}
