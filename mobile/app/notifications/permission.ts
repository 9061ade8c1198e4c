import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {
  readPreference,
  usePreference,
  writePreference,
} from '../common/preferences';
import {reportError} from '../services/crashReports/crashReports';
import {readPermission, requestPermission} from './device/tray';
import type {Permission} from './device/trayTypes';
import {hasAskedPermission} from './preferences';

const watchers = new Set<() => void>();

export async function askPermission(): Promise<void> {
  await requestPermission().catch(reportError);
  writePreference(hasAskedPermission, true);
  watchers.forEach(watcher => watcher());
}

/** For the first follow or post: the system's question, unless it was already put. */
export async function askPermissionOnce(): Promise<void> {
  if (!readPreference(hasAskedPermission)) {
    await askPermission();
  }
}

/** Undefined until the system has answered. It follows a change made in the settings. */
export function usePermission(): Permission | undefined {
  const [hasAsked] = usePreference(hasAskedPermission);
  const [permission, setPermission] = useState<Permission>();

  useEffect(() => {
    const read = () =>
      readPermission(hasAsked).then(setPermission, reportError);
    read();
    watchers.add(read);
    const waking = AppState.addEventListener('change', read);
    return () => {
      watchers.delete(read);
      waking.remove();
    };
  }, [hasAsked]);

  return permission;
}
