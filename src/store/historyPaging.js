const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 15;

/** `infiniteQueryOptions` for a log's history. A short first page keeps the first render small. */
export const HISTORY_PAGING = {
  initialPageParam: { offset: 0, limit: FIRST_PAGE_SIZE },
  getNextPageParam: (lastPage, _pages, { offset, limit }) =>
    lastPage.hasMore ? { offset: offset + limit, limit: PAGE_SIZE } : undefined,
};
