import {MINUTE_MS} from '@village/contract/time/days';
import type {FastifyRequest} from 'fastify';
import {LRUCache} from 'lru-cache';

import type {Caller} from '../accounts/caller';
import {tooFast} from './refusals';

const PER_ACCOUNT = 600;
/** Guests and operators: a village hall shares one address, and a script may fill a directory. */
const PER_CROWD = 12_000;

export type WriteLimit = (
  request: FastifyRequest,
  caller: Caller | undefined,
) => void;

/** A ceiling on writes a minute in this process, far above real use. */
export function createWriteLimit(): WriteLimit {
  const counts = new LRUCache<string, number>({
    max: 20_000,
    ttl: MINUTE_MS,
    noUpdateTTL: true,
  });
  return (request, caller) => {
    if (request.method === 'GET' || request.method === 'HEAD') {
      return;
    }
    const key = caller?.id ?? request.ip;
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    if (count > (caller && !caller.isOperator ? PER_ACCOUNT : PER_CROWD)) {
      throw tooFast();
    }
  };
}
