import {useEffect, useReducer, useState, type ComponentType} from 'react';

import type {ScreenSpec} from './feature';

const loaded = new Map<ScreenSpec, ComponentType<object>>();

async function loadScreen(screen: ScreenSpec): Promise<void> {
  loaded.set(screen, await screen.load());
}

/**
 * Loads a screen's code on first use. `React.lazy` would hold each first visit
 * on its fallback for 300 ms, and could not try again after a failure.
 */
export function useScreenComponent(screen: ScreenSpec) {
  const [failure, setFailure] = useState<unknown>();
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const component = loaded.get(screen);

  useEffect(() => {
    if (!component) {
      loadScreen(screen).then(rerender, setFailure);
    }
  }, [component, screen]);

  if (failure) {
    throw failure;
  }
  return component;
}
