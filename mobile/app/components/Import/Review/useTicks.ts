import {useCallback, useState} from 'react';

export interface Ticks {
  /** Row indexes, which stay the same whatever the choices. */
  unticked: ReadonlySet<number>;
  setTicked(indexes: number[], isTicked: boolean): void;
}

export function useTicks(): Ticks {
  const [unticked, setUnticked] = useState<ReadonlySet<number>>(new Set());
  const setTicked = useCallback<Ticks['setTicked']>(
    (indexes, isTicked) =>
      setUnticked(before => {
        const after = new Set(before);
        indexes.forEach(index =>
          isTicked ? after.delete(index) : after.add(index),
        );
        return after;
      }),
    [],
  );
  return {unticked, setTicked};
}
