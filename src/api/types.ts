import type { components, paths } from './generated/schema';

export type Schemas = components['schemas'];
export type TokenPair = Schemas['TokenPair'];
export type Profile = Schemas['Profile'];
export type Membership = Profile['memberships'][number];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of the OpenAPI file that have an operation for `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

export type Operation<Method extends HttpMethod, Path extends keyof paths> = NonNullable<
  paths[Path][Method]
>;

export type PathParams<Op> = Op extends { parameters: { path: infer Params } } ? Params : undefined;

export type QueryParams<Op> = Op extends { parameters: { query?: infer Params } }
  ? Params
  : undefined;

type BodyOfContent<Content> = Content extends { 'application/json': infer Body } ? Body : FormData;

export type RequestBody<Op> = Op extends { requestBody: { content: infer Content } }
  ? BodyOfContent<Content>
  : Op extends { requestBody?: never }
    ? undefined
    : Op extends { requestBody?: { content: infer Content } }
      ? BodyOfContent<Content> | undefined
      : undefined;

type BodyOfResponse<Response> = Response extends { content: { 'application/json': infer Body } }
  ? Body
  : Response extends { content: object }
    ? unknown
    : void;

export type ResponseBody<Op> = Op extends { responses: infer Responses }
  ? BodyOfResponse<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}
