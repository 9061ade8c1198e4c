import type {Position} from '@village/contract/villages/distance';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export type PositionResult =
  {status: 'found'; position: Position} | {status: 'refused' | 'failed'};

export async function currentPosition(): Promise<PositionResult> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) {
      return {status: 'refused'};
    }
    const {coords} = await getCurrentPositionAsync({accuracy: Accuracy.High});
    return {
      status: 'found',
      position: {lat: coords.latitude, lng: coords.longitude},
    };
  } catch {
    return {status: 'failed'};
  }
}
