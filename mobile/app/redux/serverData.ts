import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';

/** What the screens read from the server. Its endpoints are in services/api. */
export const serverData = createApi({
  reducerPath: 'serverData',
  baseQuery: fakeBaseQuery(),
  tagTypes: ['Read'],
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
