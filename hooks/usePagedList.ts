import { useMemo } from 'react';
import { pagedListApi, type PagedListArg } from '@/services/api/pagedLists';

/** Loads a cursor-paged route. The result fits QueryState, and `loadMore` fits ListBody. */
export function usePagedList<Item>(url: string, params?: PagedListArg['params']) {
  const query = pagedListApi.useListPagesInfiniteQuery({ url, params });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items as Item[]), [pages]);

  return {
    /** Stays on the previous `params` until their first page arrives, which suits a search. */
    data: items,
    currentData: query.currentData && items,
    error: query.error,
    isFetching: query.isFetching,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
