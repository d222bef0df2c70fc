import type {
  ApiPath,
  HttpMethod,
  Membership,
  Operation,
  PathParams,
  QueryParams,
  RequestBody,
  ResponseBody,
} from '../../src/api/types';
import { Refusal, requireFound } from './errors';
import { membershipsStore, requireTokenOwner, type FakeUser } from './state/identity';
import type { ReadStore } from './store';

export interface FakeRequest {
  method: string;
  /** The path with its parameters filled in. */
  url: string;
  query: object;
  body: unknown;
  accessToken: string;
  idempotencyKey?: string;
  language?: string;
}

interface RouteContext<Op> {
  path: PathParams<Op>;
  query: NonNullable<QueryParams<Op>>;
  body: RequestBody<Op>;
  idempotencyKey?: string;
  read: ReadStore;
  /** The caller. Answers 401 without a valid access token. */
  requireUser: () => FakeUser;
  /** The caller. Answers 404 unless they work at the venue, and 403 if `role` is missing. */
  requireStaff: (venueId: string, role?: Extract<Membership['role'], 'manager'>) => FakeUser;
}

export interface FakeRoute {
  method: HttpMethod;
  pathTemplate: string;
  handle: (request: FakeRequest, read: ReadStore) => unknown;
}

/** The parameters of `url`, or `undefined` if it does not match `pathTemplate`. */
export function matchPath(pathTemplate: string, url: string): Record<string, string> | undefined {
  const pattern = pathTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(url);
  return match ? { ...match.groups } : undefined;
}

/** A handler whose parameters, body and result are typed by the OpenAPI file. */
export function defineRoute<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  pathTemplate: Path,
  handler: (
    context: RouteContext<Operation<Method, Path>>,
  ) => NoInfer<ResponseBody<Operation<Method, Path>>>,
): FakeRoute {
  function handle(request: FakeRequest, read: ReadStore) {
    const requireUser = () => requireTokenOwner(read, 'accessToken', request.accessToken);

    function requireStaff(venueId: string, role?: 'manager') {
      const user = requireUser();
      const membership = requireFound(
        read(membershipsStore).find((row) => row.userId === user.id && row.venueId === venueId),
      );
      if (role && membership.role !== role) {
        throw new Refusal(403, 'forbidden', 'Only a manager can do this');
      }
      return user;
    }

    const { query, body, idempotencyKey } = request;
    const path = matchPath(pathTemplate, request.url);
    const context = { path, query, body, idempotencyKey, read, requireUser, requireStaff };
    return handler(context as RouteContext<Operation<Method, Path>>);
  }

  return { method, pathTemplate, handle };
}
