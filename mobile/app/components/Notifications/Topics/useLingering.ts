import {useState} from 'react';

/** A list that keeps what leaves it, so that a row switched off can be switched back on. */
export function useLingering<Item>(items: readonly Item[]): readonly Item[] {
  const [kept, setKept] = useState<readonly Item[]>([]);
  const all = [...new Set([...kept, ...items])];
  if (all.length > kept.length) {
    setKept(all);
  }
  return all;
}
