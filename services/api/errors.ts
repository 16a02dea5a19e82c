import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';
import type { ErrorResponse } from './generated';

/** `status` is null when no response arrived, so a write's outcome is unknown. */
export type ApiError = ErrorResponse & { status: number | null };

export function toApiError(error: FetchBaseQueryError): ApiError {
  if (error.status === 'FETCH_ERROR' || error.status === 'TIMEOUT_ERROR') {
    return { status: null, code: 'cannot_connect', message: error.error };
  }
  if (typeof error.status === 'number' && hasErrorCode(error.data)) {
    return { ...error.data, status: error.status };
  }
  // A proxy or a captive portal answered in place of the API.
  return { status: 502, code: 'service_unavailable', message: 'The response is not an API error' };
}

function hasErrorCode(value: unknown): value is ErrorResponse {
  return typeof value === 'object' && value !== null && 'code' in value;
}

export function isApiError(error: unknown): error is ApiError {
  return hasErrorCode(error) && 'status' in error;
}

export function getErrorCode(error: unknown): string | undefined {
  return isApiError(error) ? error.code : undefined;
}

/** True when the server gave no verdict: the request may or may not have taken effect. */
export function isOutcomeUnknown(error: unknown): boolean {
  return isApiError(error) && (error.status === null || error.status >= 500);
}
