import type {ReadRoute, ReplyOf} from '@village/contract/api';

import {reads} from './readEndpoints';
import type {Reading, ReadOptions} from './reading';
import type {Last, ScreenAddress} from './urls';
import {useReading, useSource} from './useReading';

export function useRead<Name extends ReadRoute>(
  route: Name,
  ...[options]: Last<ScreenAddress<Name> & ReadOptions>
): Reading<ReplyOf<Name>> {
  const source = useSource(route, options);
  // Unlike `data`, `currentData` never holds the reply to a previous address.
  const {currentData, refetch} = reads.useRecordQuery(source);
  return useReading(source, currentData, refetch);
}
