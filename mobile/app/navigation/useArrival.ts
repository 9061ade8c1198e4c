import {useState} from 'react';

/**
 * For a tab, which keeps its state while out of view. A link or a shortcut that
 * asks for something calls `startAfresh` and adds one to the count returned; a
 * plain return to the tab does neither.
 */
export function useArrival(
  params: object,
  isAsking: boolean,
  startAfresh: () => void,
): number {
  const [seen, setSeen] = useState({params, count: 0});
  if (seen.params !== params) {
    setSeen({params, count: seen.count + Number(isAsking)});
    if (isAsking) {
      startAfresh();
    }
  }
  return seen.count;
}
