import type {Page} from '@village/contract/api';

import {serverData} from '../../redux/serverData';
import {copyOf} from './copies';
import {revalidate, type Outcome, type Source} from './revalidate';

function pageAt({url}: Source, cursor: string): Source {
  const joint = url.includes('?') ? '&' : '?';
  return {
    url: `${url}${joint}cursor=${encodeURIComponent(cursor)}`,
    save: false,
  };
}

/** Every read shares these three, keyed by its URL. */
export const reads = serverData.injectEndpoints({
  endpoints: build => ({
    saved: build.query<Outcome, string>({
      queryFn: async url => ({data: {reply: await copyOf(url)}}),
      keepUnusedDataFor: 0,
    }),
    record: build.query<Outcome, Source>({
      queryFn: async source => ({data: await revalidate(source)}),
      providesTags: ['Read'],
    }),
    pages: build.infiniteQuery<Outcome, Source, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: ({reply}) =>
          (reply?.body as Page<unknown> | undefined)?.nextCursor,
      },
      queryFn: async ({queryArg: source, pageParam: cursor}) => ({
        data: await revalidate(cursor ? pageAt(source, cursor) : source),
      }),
      providesTags: ['Read'],
    }),
  }),
});
