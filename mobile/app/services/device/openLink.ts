import {Linking} from 'react-native';

import {tellFailed} from './feedback';

/**
 * Hands a link to the system. `canOpenURL` is not asked first: Android answers
 * false for apps that it would open.
 */
export async function openLink(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    tellFailed('noApp');
  }
}
