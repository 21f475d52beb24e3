import { createApi } from '@reduxjs/toolkit/query/react';
import { runOperation } from './runOperation';

/**
 * Operations that wait for the network or for a system sheet. RTK Query delays an API's tag
 * invalidation while any of its requests is pending, so in `baseApi` they would stall every screen.
 */
export const externalApi = createApi({
  reducerPath: 'externalApi',
  baseQuery: runOperation,
  endpoints: () => ({}),
});
