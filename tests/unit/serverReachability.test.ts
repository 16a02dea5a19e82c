import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { serverReachabilityChanged } from '@/services/api/actions';
import { baseQuery } from '@/services/api/baseApi';

/** Sends one request that is answered with `status`, and returns the actions it dispatched. */
async function listActionsAfterResponse(status: number) {
  const body = JSON.stringify({ code: 'internal_error', message: '' });
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response(body, { status }));
  const dispatch = jest.fn();
  const queryApi = {
    dispatch,
    signal: new AbortController().signal,
    extra: { apiUrl: 'http://localhost' },
    getState: () => ({ session: { token: null }, connection: { isServerReachable: true } }),
  };
  await baseQuery({ url: '/insights' }, queryApi as unknown as BaseQueryApi, {});
  return dispatch.mock.calls.flat();
}

test('status 500 from one endpoint leaves the app online', async () => {
  expect(await listActionsAfterResponse(500)).toEqual([]);
});

test('status 503 marks the server as unreachable', async () => {
  expect(await listActionsAfterResponse(503)).toEqual([serverReachabilityChanged(false)]);
});
