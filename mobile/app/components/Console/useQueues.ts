import type {ReadOptions} from '../../services/api/reading';
import {useRead} from '../../services/api/useRead';

/** How many items wait in each of the operator's queues. */
export function useQueues(options: ReadOptions = {}): Record<string, number> {
  return useRead('GET /villages/:slug/queues', options).data ?? {};
}
