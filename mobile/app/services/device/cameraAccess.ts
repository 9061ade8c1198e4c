import {Platform} from 'react-native';
import {PERMISSIONS, request} from 'react-native-permissions';

/**
 * Android lends its camera app with no permission. On iOS the picker does not
 * check for a refusal, and would show a black viewfinder.
 */
export async function isCameraRefused(): Promise<boolean> {
  if (Platform.OS !== 'ios') {
    return false;
  }
  const status = await request(PERMISSIONS.IOS.CAMERA);
  return status === 'blocked' || status === 'denied';
}
