import {MINUTE_MS} from '@village/contract/time/days';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const listeners = new Set<() => void>();
let stopTicking: (() => void) | undefined;

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

function startTicking(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = () => {
    clearTimeout(timer);
    timer = setTimeout(tick, thisMinute() + MINUTE_MS - Date.now());
    listeners.forEach(listener => listener());
  };
  tick();
  const waking = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    waking.remove();
  };
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  stopTicking ??= startTicking();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      stopTicking?.();
      stopTicking = undefined;
    }
  };
}

/** The start of the current minute, in ms. One timer serves every caller. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, thisMinute);
}
