import { AxiosError, isAxiosError } from 'axios';

import { i18n } from '../i18n/i18n';
import type { Schemas } from './types';

type ErrorResponse = Schemas['ErrorResponse'];

/** The server's codes, and the client's own for a request that got no usable response. */
type ApiErrorCode = ErrorResponse['code'] | 'network' | 'timeout' | 'unexpected';

/** A failed request. `message` is translated text for users. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** The HTTP status, if a response arrived. */
  readonly status: number | undefined;
  readonly fieldErrors: Record<string, string>;

  constructor(body: Omit<ErrorResponse, 'code'> & { code: ApiErrorCode }, status?: number) {
    super(body.message);
    this.code = body.code;
    this.status = status;
    this.fieldErrors = body.fieldErrors ?? {};
  }
}

/** Statuses of a reverse proxy that cannot reach the server. */
const GATEWAY_STATUSES = [502, 503, 504];

export function createClientError(code: 'network' | 'timeout' | 'unexpected', status?: number) {
  return new ApiError({ code, message: i18n.t(`errors.${code}`) }, status);
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** Drops the axios error, whose `config` holds the access token. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) {
    return createClientError('unexpected');
  }
  if (!error.response) {
    return createClientError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network');
  }
  const { data, status } = error.response;
  if (isErrorResponse(data)) return new ApiError(data, status);
  return createClientError(GATEWAY_STATUSES.includes(status) ? 'network' : 'unexpected', status);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.some((status) => status === error.status);
}

/** Whether the server could not be reached. A write that failed this way may have been applied. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'timeout');
}

/** Whether the record does not exist, or no longer does for this user. */
export function isAccessError(error: unknown): boolean {
  return hasStatus(error, 403, 404);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : i18n.t('errors.unexpected');
}
