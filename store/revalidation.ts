/**
 * The one rule that keeps screens current: after a write, a live update or a reconnection, every
 * mounted query refetches, and any other refetches when it next mounts. Tag invalidation is not
 * used because it deletes unmounted results, which offline use and instant screens need.
 */
import { isAsyncThunkAction, isPending, type UnknownAction } from '@reduxjs/toolkit';
import { serverDataChanged, serverReachabilityChanged } from '@/services/api/actions';
import { api } from '@/services/api/generated';
import { deviceConnectivityChanged } from './connectionSlice';
import type { AppThunk, StartListening } from './createStore';

// Merges a write's own response with the live update that it causes.
const DEBOUNCE_MS = 30;
// RTK Query copies new subscriptions into the state up to 500 ms late.
const SUBSCRIPTION_SYNC_MS = 600;

/** Refetches each mounted query that was requested before `changedAt`, and waits for all. */
export const refetchMountedQueries =
  (changedAt: number): AppThunk<Promise<unknown>> =>
  (dispatch, getState) => {
    const { queries, subscriptions } = getState().api;
    for (const [cacheKey, entry] of Object.entries(queries)) {
      const isMounted = Object.keys(subscriptions[cacheKey] ?? {}).length > 0;
      if (!isMounted || !entry?.endpointName || (entry.startedTimeStamp ?? 0) >= changedAt)
        continue;
      // Endpoints differ only in their argument type, which `originalArgs` already satisfies.
      const endpoint = api.endpoints[entry.endpointName as 'getMe'];
      const options = { subscribe: false, forceRefetch: true };
      void dispatch(endpoint.initiate(entry.originalArgs as undefined, options));
    }
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };

function isSettledMutation(action: UnknownAction): boolean {
  return (
    action.type.startsWith(`${api.reducerPath}/executeMutation/`) &&
    isAsyncThunkAction(action) &&
    !isPending(action)
  );
}

function isReconnection(action: UnknownAction): boolean {
  return (
    (serverReachabilityChanged.match(action) || deviceConnectivityChanged.match(action)) &&
    action.payload
  );
}

export function startRevalidation(startListening: StartListening) {
  startListening({
    predicate: (action) =>
      serverDataChanged.match(action) || isSettledMutation(action) || isReconnection(action),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, pause }) => {
      cancelActiveListeners();
      const changedAt = Date.now();
      await delay(DEBOUNCE_MS);
      await pause(dispatch(refetchMountedQueries(changedAt)));
      // The first pass skips queries that were in flight, the second those that had just mounted.
      await pause(dispatch(refetchMountedQueries(changedAt)));
      await delay(SUBSCRIPTION_SYNC_MS);
      await dispatch(refetchMountedQueries(changedAt));
    },
  });
}
