import { baseApi } from './baseApi';

/** Returns an `onQueryStarted` handler with which an externalApi endpoint invalidates baseApi `tags`. */
export function invalidateWhenSettled(tags) {
  return async (_, { dispatch, queryFulfilled }) => {
    await Promise.allSettled([queryFulfilled]);
    dispatch(baseApi.util.invalidateTags(tags));
  };
}
