import { baseApi } from './baseApi';

export type PagedListArg = {
  url: string;
  params?: Record<string, string | number | boolean | null | undefined>;
};
type ListPage = { items: unknown[]; nextCursor: string | null };

// The client generator has no infinite queries, so all cursor-paged routes share this one.
export const pagedListApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPages: build.infiniteQuery<ListPage, PagedListArg, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor ?? undefined,
      },
      query: ({ queryArg, pageParam }) => ({
        url: queryArg.url,
        params: { ...queryArg.params, cursor: pageParam },
      }),
    }),
  }),
});
