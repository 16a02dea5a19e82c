import {
  createApi,
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
} from '@reduxjs/toolkit/query/react';
import { serverReachabilityChanged, sessionTokenRejected } from './actions';
import { isOutcomeUnknown, toApiError, type ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;
const CACHE_RETENTION_SECONDS = 24 * 60 * 60;

type RequestState = {
  session: { token: string | null };
  connection: { isServerReachable: boolean };
};

function serializeParams(params: Record<string, unknown>): string {
  const entries = Object.entries(params).filter(([, value]) => value != null);
  return new URLSearchParams(entries.map(([name, value]) => [name, String(value)])).toString();
}

export const baseQuery: BaseQueryFn<FetchArgs, unknown, ApiError> = async (request, queryApi) => {
  const getState = () => queryApi.getState() as RequestState;
  const { token } = getState().session;
  const sendRequest = fetchBaseQuery({
    baseUrl: (queryApi.extra as { apiUrl: string }).apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: serializeParams,
    prepareHeaders: (headers) => {
      if (token) headers.set('Authorization', `Bearer ${token}`);
    },
  });
  const result = await sendRequest(request, queryApi, {});
  const error = result.error && toApiError(result.error);

  // Status 500 concerns one endpoint. As an outage, each success beside it would refetch it again.
  const isServerReachable = error?.status === 500 || !isOutcomeUnknown(error);
  if (!queryApi.signal.aborted && isServerReachable !== getState().connection.isServerReachable) {
    queryApi.dispatch(serverReachabilityChanged(isServerReachable));
  }
  // A late response for an earlier token must not end the current session.
  if (error?.code === 'unauthenticated' && token && token === getState().session.token) {
    queryApi.dispatch(sessionTokenRejected());
  }
  return error ? { error } : { data: result.data };
};

export const baseApi = createApi({
  baseQuery,
  keepUnusedDataFor: CACHE_RETENTION_SECONDS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
