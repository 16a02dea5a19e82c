import {
  CACHE_VERSION,
  cachePersistConfig,
  MAX_CACHE_CHARACTERS,
  selectPersistedQueries,
} from '@/store/cachePersistence';

function createEntry(fields: object): any {
  return { status: 'fulfilled', data: [], fulfilledTimeStamp: 1, ...fields };
}

test('the oldest result is dropped when the cache is over its limit', () => {
  const data = 'x'.repeat(MAX_CACHE_CHARACTERS * 0.6);
  const queries = {
    older: createEntry({ data, fulfilledTimeStamp: 1 }),
    newer: createEntry({ data, fulfilledTimeStamp: 2 }),
  };

  expect(Object.keys(selectPersistedQueries(queries))).toEqual(['newer']);
});

test('a result whose refetch failed is stored as loaded', () => {
  const queries = {
    events: createEntry({ status: 'rejected', error: { code: 'cannot_connect' } }),
  };

  expect(selectPersistedQueries(queries).events).toEqual(createEntry({}));
});

test('a cache of another version is discarded', async () => {
  const storedCache = { _persist: { version: CACHE_VERSION + 1, rehydrated: true } };

  expect(await cachePersistConfig.migrate!(storedCache, CACHE_VERSION)).toBeUndefined();
});
