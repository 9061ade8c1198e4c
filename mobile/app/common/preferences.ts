import {useCallback} from 'react';

import {preferencesChanged} from '../redux/preferencesSlice';
import {store, useAppSelector} from '../redux/store';
import {loadValues, saveValue} from '../services/storage/savedValues';

/** A small value that the device keeps and that is known from the first render. */
export interface Preference<Value> {
  key: string;
  fallback: Value;
}

const PERSONAL = 'personal/';

/** A `personal` one leaves the device with its account. */
export function definePreference<Value>(
  name: string,
  fallback: Value,
  {personal = false} = {},
): Preference<Value> {
  return {key: personal ? PERSONAL + name : name, fallback};
}

export async function loadPreferences(): Promise<void> {
  store.dispatch(preferencesChanged(await loadValues()));
}

export function readPreference<Value>({key, fallback}: Preference<Value>) {
  return (store.getState().preferences[key] ?? fallback) as Value;
}

export function writePreference<Value>(
  {key}: Pick<Preference<Value>, 'key'> & {fallback?: Value},
  value: NoInfer<Value>,
): void {
  store.dispatch(preferencesChanged({[key]: value}));
  saveValue(key, value);
}

export function usePreference<Value>({key, fallback}: Preference<Value>) {
  const stored = useAppSelector(state => state.preferences[key]);
  const set = useCallback(
    (value: Value) => writePreference<Value>({key}, value),
    [key],
  );
  return [(stored ?? fallback) as Value, set] as const;
}

export function forgetPersonalPreferences(): void {
  Object.keys(store.getState().preferences)
    .filter(key => key.startsWith(PERSONAL))
    .forEach(key => writePreference({key}, null));
}
