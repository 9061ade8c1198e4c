import type {Page, ReadRoute, ReplyOf} from '@village/contract/api';
import {useMemo} from 'react';

import {reads} from './readEndpoints';
import type {Reading, ReadOptions} from './reading';
import type {Last, ScreenAddress} from './urls';
import {useReading, useSource} from './useReading';

type AnyPage = Page<unknown>;

type PagedRoute = {
  [Name in ReadRoute]: ReplyOf<Name> extends AnyPage ? Name : never;
}[ReadRoute];

/** A list with a cursor, as one growing page. Its first page is saved. */
export function usePages<Name extends PagedRoute>(
  route: Name,
  ...[options]: Last<ScreenAddress<Name> & ReadOptions>
): Reading<ReplyOf<Name>> {
  const source = useSource(route, options);
  const query = reads.usePagesInfiniteQuery(source);
  const pages = query.currentData?.pages;
  const reading = useReading<AnyPage>(source, pages?.[0], query.refetch);
  const first = reading.data;
  const allPages = pages && pages.length > 1 ? pages : undefined;

  const data = useMemo(() => {
    if (!first || !allPages) {
      return first;
    }
    const bodies = allPages.flatMap(({reply}) =>
      reply ? [reply.body as AnyPage] : [],
    );
    return {
      ...first,
      items: bodies.flatMap(({items}) => items),
      nextCursor: bodies[bodies.length - 1]?.nextCursor ?? null,
    };
  }, [first, allPages]);

  return {
    ...reading,
    data: data as ReplyOf<Name> | undefined,
    loadMore:
      query.hasNextPage && !query.isFetching
        ? () => query.fetchNextPage()
        : undefined,
    isLoadingMore: query.isFetchingNextPage,
    isCutShort: allPages?.some(({reply}) => !reply),
  };
}
