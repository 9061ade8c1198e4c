import {preferencesChanged} from '../../redux/preferencesSlice';
import {store} from '../../redux/store';
import {keyOn} from '../../services/storage/keys';
import {chosenTopics, mutedTopics, position, seenIds} from '../preferences';

const SHARED = [chosenTopics, mutedTopics, position, seenIds];

function adopt({key, newValue}: StorageEvent): void {
  const changed = SHARED.find(each => keyOn('preference', each.key) === key);
  if (changed) {
    const value: unknown = JSON.parse(newValue ?? 'null');
    store.dispatch(preferencesChanged({[changed.key]: value}));
  }
}

/** A browser's tabs are one device: each takes in what another chose or showed. */
export function followOtherTabs(): () => void {
  addEventListener('storage', adopt);
  return () => removeEventListener('storage', adopt);
}
