import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform, type PersistConfig } from 'redux-persist';
import type { baseApi } from '@/services/api/baseApi';

type ApiState = ReturnType<typeof baseApi.reducer>;
type Queries = ApiState['queries'];

/** Increment when a response's shape changes. A cache of another version is refetched. */
export const CACHE_VERSION = 1;
// Android cannot read back an AsyncStorage value above 2 MB.
export const MAX_CACHE_CHARACTERS = 700_000;

/** Keeps the most recently loaded results that fit the size limit. */
export function selectPersistedQueries(queries: Queries): Queries {
  const newestFirst = Object.entries(queries).sort(
    ([, first], [, second]) => (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0),
  );
  const persistedQueries: Queries = {};
  let characterCount = 0;
  for (const [cacheKey, entry] of newestFirst) {
    if (entry?.data === undefined) continue;
    const persistedEntry = { ...entry, status: QueryStatus.fulfilled, error: undefined };
    const entrySize = JSON.stringify(persistedEntry).length;
    if (characterCount + entrySize > MAX_CACHE_CHARACTERS) continue;
    characterCount += entrySize;
    persistedQueries[cacheKey] = persistedEntry as Queries[string];
  }
  return persistedQueries;
}

export const cachePersistConfig: PersistConfig<ApiState> = {
  key: 'cache',
  version: CACHE_VERSION,
  storage: AsyncStorage,
  whitelist: ['queries'],
  throttle: 500,
  transforms: [
    createTransform(selectPersistedQueries, (queries: Queries) => queries, {
      whitelist: ['queries'],
    }),
  ],
  migrate: async (state) => (state?._persist.version === CACHE_VERSION ? state : undefined),
};
