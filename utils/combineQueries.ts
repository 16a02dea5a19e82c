type Query = {
  currentData?: unknown;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => unknown;
};

/** One result for QueryState, which has data once each query has. Skipped queries are ignored. */
export function combineQueries(...queries: Query[]) {
  const activeQueries = queries.filter((query) => !query.isUninitialized);
  const isLoaded = activeQueries.every((query) => query.currentData !== undefined);
  return {
    currentData: isLoaded ? true : undefined,
    error: activeQueries.find((query) => query.error)?.error,
    isFetching: activeQueries.some((query) => query.isFetching),
    refetch: () => Promise.all(activeQueries.map((query) => query.refetch())),
  };
}
