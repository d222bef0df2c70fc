import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { ApiPath, HttpMethod } from '../../src/api/types';
import { Refusal } from './errors';
import { matchPath, type FakeRequest, type FakeRoute } from './router';
import { accountRoutes } from './routes/accounts';
import { ageVerificationRoutes } from './routes/ageVerifications';
import { cardRoutes } from './routes/cards';
import { customerRoutes } from './routes/customer';
import { dashboardRoutes } from './routes/dashboard';
import { peopleRoutes } from './routes/people';
import { pourRoutes } from './routes/pours';
import { sessionRoutes } from './routes/sessions';
import { taproomRoutes } from './routes/taproom';
import { createStoreReader } from './store';

const ROUTES = [
  ...accountRoutes,
  ...ageVerificationRoutes,
  ...cardRoutes,
  ...customerRoutes,
  ...dashboardRoutes,
  ...peopleRoutes,
  ...pourRoutes,
  ...sessionRoutes,
  ...taproomRoutes,
];

/** `lostResponse` runs the route and then times out, as when the response is dropped. */
type Failure = Refusal | 'network' | 'timeout' | 'lostResponse';

interface Interception {
  method: HttpMethod;
  pathTemplate: string;
  failure?: Failure;
  /** The response waits for this promise. */
  delay?: Promise<void>;
}

export type FakeApi = ReturnType<typeof createFakeApi>;

function isMatch(route: Pick<FakeRoute, 'method' | 'pathTemplate'>, request: FakeRequest): boolean {
  return (
    route.method === request.method && matchPath(route.pathTemplate, request.url) !== undefined
  );
}

function toFakeRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const getHeader = (name: string) => config.headers.get(name)?.toString();
  return {
    method: config.method ?? 'get',
    url: config.url ?? '',
    query: JSON.parse(JSON.stringify(config.params ?? {})),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    accessToken: getHeader('Authorization')?.replace('Bearer ', '') ?? '',
    idempotencyKey: getHeader('Idempotency-Key'),
    language: getHeader('Accept-Language'),
  };
}

function createResponse(config: InternalAxiosRequestConfig, status: number, body: unknown) {
  // Serialising copies the body, so the app never shares an object with the fake's state.
  const response: AxiosResponse = {
    config,
    status,
    statusText: '',
    headers: {},
    data: body instanceof ArrayBuffer ? body : JSON.stringify(body),
  };
  if (status < 400) return response;
  throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/** An in-memory server behind an axios adapter, with controls for tests. */
export function createFakeApi() {
  const read = createStoreReader();
  const requests: FakeRequest[] = [];
  const interceptions: Interception[] = [];
  const overrides: FakeRoute[] = [];
  let isReachable = true;

  function runRoute(request: FakeRequest, failure?: Failure): [status: number, body: unknown] {
    if (failure instanceof Refusal) return [failure.status, failure.body];
    const route = [...overrides, ...ROUTES].find((candidate) => isMatch(candidate, request));
    if (!route) {
      const message = `The fake API has no route ${request.method} ${request.url}`;
      return [501, { code: 'service_unavailable', message }];
    }
    try {
      const body = route.handle(request, read);
      return [body === undefined ? 204 : 200, body];
    } catch (error) {
      if (error instanceof Refusal) return [error.status, error.body];
      console.error(error);
      return [500, undefined];
    }
  }

  const adapter: AxiosAdapter = async (config) => {
    const request = toFakeRequest(config);
    requests.push(request);
    const index = interceptions.findIndex((interception) => isMatch(interception, request));
    const [interception] = index < 0 ? [] : interceptions.splice(index, 1);
    const failure = isReachable ? interception?.failure : 'network';
    const timeoutError = new AxiosError('Timeout', AxiosError.ETIMEDOUT, config);

    if (failure === 'network')
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (failure === 'timeout') throw timeoutError;
    const [status, body] = runRoute(request, failure);
    if (failure === 'lostResponse') throw timeoutError;
    await interception?.delay;
    return createResponse(config, status, body);
  };

  return {
    adapter,
    read,

    /** The requests made so far to one route, oldest first. */
    getRequests<Method extends HttpMethod>(method: Method, pathTemplate: ApiPath<Method>) {
      return requests.filter((request) => isMatch({ method, pathTemplate }, request));
    },

    /** Fails the next request to a route. The default is a 503 with a message. */
    failNext<Method extends HttpMethod>(
      method: Method,
      pathTemplate: ApiPath<Method>,
      failure: Failure = new Refusal(503, 'service_unavailable', 'The service is unavailable'),
    ) {
      interceptions.push({ method, pathTemplate, failure });
    },

    /** Holds the response to the next request to a route, until the returned function is called. */
    holdNext<Method extends HttpMethod>(method: Method, pathTemplate: ApiPath<Method>) {
      let release: () => void;
      interceptions.push({
        method,
        pathTemplate,
        delay: new Promise((resolve) => (release = resolve)),
      });
      return () => release();
    },

    /** Replaces a route for this instance. */
    override(route: FakeRoute) {
      overrides.unshift(route);
    },

    /** While false, every request fails without a response. */
    setReachable(value: boolean) {
      isReachable = value;
    },
  };
}
