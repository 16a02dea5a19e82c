/** Requests whose bodies must stay out of the store: card details and files. */
import type { FetchArgs } from '@reduxjs/toolkit/query';
import type { PickedFile } from '@/services/adapters/types';
import { serverDataChanged } from '@/services/api/actions';
import { baseQuery } from '@/services/api/baseApi';
import type { AppThunk } from './createStore';

const FILE_TIMEOUT_MS = 120_000;

/** Resolves to the response body, or rejects with an ApiError. */
export const sendRequest =
  <Body>(request: FetchArgs): AppThunk<Promise<Body>> =>
  async (dispatch, getState, extra) => {
    const controller = new AbortController();
    const { data, error } = await baseQuery(
      request,
      {
        dispatch,
        getState,
        extra,
        signal: controller.signal,
        abort: () => controller.abort(),
        endpoint: request.url,
        type: 'mutation',
      },
      {},
    );
    if (request.method) dispatch(serverDataChanged());
    if (error) throw error;
    return data as Body;
  };

/** Sends `file` as the multipart field `file`, next to the text `fields`. */
export function uploadFile<Body>(upload: {
  url: string;
  method?: 'POST' | 'PUT';
  file: PickedFile;
  fields?: Record<string, string>;
}) {
  const { url, method = 'POST', file, fields = {} } = upload;
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('file', file.content, file.name);
  return sendRequest<Body>({ url, method, body, timeout: FILE_TIMEOUT_MS });
}

/** Downloads a file from the API and opens the share sheet with it. */
export const shareServerFile =
  (file: {
    url: string;
    params?: FetchArgs['params'];
    name: string;
    mimeType: string;
  }): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { files }) => {
    const buffer = await dispatch(
      sendRequest<ArrayBuffer>({
        url: file.url,
        params: file.params,
        timeout: FILE_TIMEOUT_MS,
        // Bytes, because decoding as text drops the byte order mark that Excel needs.
        responseHandler: (response) => (response.ok ? response.arrayBuffer() : response.json()),
      }),
    );
    await files.shareFile({
      name: file.name,
      mimeType: file.mimeType,
      bytes: new Uint8Array(buffer),
    });
  };
