import { onlineManager } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';

import { getLanguage } from '../i18n/i18n';
import {
  createClientError,
  hasStatus,
  isAccessError,
  isConnectionError,
  toApiError,
} from './ApiError';
import { closeAuthSession, getAuthSession, saveTokens, type AuthSession } from './authSession';
import { http } from './http';
import { PROFILE_QUERY_KEY, queryClient } from './queryClient';
import type {
  ApiPath,
  HttpMethod,
  Operation,
  PathParams,
  QueryParams,
  RequestBody,
  ResponseBody,
  TokenPair,
} from './types';

/** A property that is optional exactly when `Value` includes `undefined`. */
type Property<Name extends string, Value> = undefined extends Value
  ? { [Key in Name]?: Value }
  : { [Key in Name]: Value };

type TransportOptions = Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'responseType' | 'onUploadProgress'
> & { idempotencyKey?: string };

type RequestOptions<Op> = TransportOptions &
  Property<'path', PathParams<Op>> &
  Property<'body', RequestBody<Op>> & { query?: QueryParams<Op> };

type RequestArguments<Op> =
  object extends RequestOptions<Op>
    ? [options?: RequestOptions<Op>]
    : [options: RequestOptions<Op>];

type UntypedOptions = TransportOptions & {
  path?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
};

function fillPath(template: string, params: UntypedOptions['path'] = {}): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}

/** Sends one request, and updates the online state from its outcome. */
async function send<Body>(config: AxiosRequestConfig, accessToken?: string): Promise<Body> {
  const headers = { ...config.headers, Authorization: accessToken && `Bearer ${accessToken}` };
  try {
    const response = await http.request<Body>({ ...config, headers });
    onlineManager.setOnline(true);
    return response.data;
  } catch (cause) {
    const error = toApiError(cause);
    if (isConnectionError(error)) onlineManager.setOnline(false);
    throw error;
  }
}

/** Only a refusal ends the session. After any other failure the tokens stay for the next attempt. */
async function refreshTokens(session: AuthSession): Promise<void> {
  const data = { refreshToken: session.tokens.refreshToken };
  try {
    await saveTokens(
      session,
      await send<TokenPair>({ method: 'post', url: '/auth/refresh', data }),
    );
  } catch (error) {
    const isRefused = hasStatus(error, 400, 401, 403, 422);
    if (isRefused && session === getAuthSession()) await closeAuthSession();
    throw error;
  } finally {
    session.pendingRefresh = undefined;
  }
}

async function sendInSession<Body>(config: AxiosRequestConfig, session: AuthSession) {
  const { accessToken } = session.tokens;
  try {
    return await send<Body>(config, accessToken);
  } catch (error) {
    if (!hasStatus(error, 401) || session !== getAuthSession()) throw error;
  }
  // Another request may have completed the refresh while this one was in flight.
  if (session.tokens.accessToken === accessToken) {
    session.pendingRefresh ??= refreshTokens(session);
    await session.pendingRefresh;
  }
  return send<Body>(config, session.tokens.accessToken);
}

/** Calls a route of the OpenAPI file as the signed-in user, if any. Rejects with an `ApiError`. */
export async function request<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  pathTemplate: Path,
  ...[options]: RequestArguments<Operation<Method, Path>>
): Promise<ResponseBody<Operation<Method, Path>>> {
  type Body = ResponseBody<Operation<Method, Path>>;
  if (method !== 'get' && !onlineManager.isOnline()) throw createClientError('network');

  const { path, query, body, idempotencyKey, ...transport } = (options ?? {}) as UntypedOptions;
  const config: AxiosRequestConfig = {
    ...transport,
    method,
    url: fillPath(pathTemplate, path),
    params: query,
    data: body,
    headers: {
      'Idempotency-Key': idempotencyKey,
      // Without it, axios on React Native labels a FormData body as URL-encoded.
      ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
    },
  };
  const session = getAuthSession();
  if (!session) return send<Body>(config);

  try {
    const responseBody = await sendInSession<Body>(config, session);
    // The response belongs to a user who has signed out since, and must not reach the next one.
    if (session !== getAuthSession()) throw createClientError('unexpected');
    return responseBody;
  } catch (error) {
    // The user may have been removed or demoted, and the profile decides which screens exist.
    if (isAccessError(error) && config.url !== '/me') {
      void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
    }
    throw error;
  }
}

/**
 * The address and headers of a GET route, for a native download or an `Image` source. The profile
 * request renews an expired access token first.
 */
export async function createAuthorizedSource<Path extends ApiPath<'get'>>(
  pathTemplate: Path,
  options: RequestOptions<Operation<'get', Path>>,
): Promise<{ url: string; headers: Record<string, string> }> {
  const { path, query } = options as UntypedOptions;
  await request('get', '/me');
  return {
    url: http.getUri({ url: fillPath(pathTemplate, path), params: query }),
    headers: {
      Authorization: `Bearer ${getAuthSession()?.tokens.accessToken}`,
      'Accept-Language': getLanguage(),
    },
  };
}
