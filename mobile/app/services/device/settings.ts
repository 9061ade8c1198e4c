import {Linking} from 'react-native';

import {tellFailed} from './feedback';

export const canOpenSettings: boolean = true;

export function openSettings(): Promise<void> {
  return Linking.openSettings().catch(() => tellFailed('noApp'));
}
