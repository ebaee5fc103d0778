import type {paths} from '../../services/api/schema';
import type {User} from '../../services/api/types';
import type {AccessLevel, FakeAccounts} from './FakeAccounts';
import {createNotFoundError, HttpError} from './HttpError';
import type {FakeRequest, FakeResponse} from './messages';

type Method = 'get' | 'post';

type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends object ? Path : never;
}[keyof paths];

type JsonContent<Body> = {content: {'application/json': Body}};

type RequestBody<Operation> = Operation extends {
  requestBody?: JsonContent<infer Body>;
}
  ? Body
  : FormData;

type ResponseBody<Operation> = Operation extends {responses: infer Responses}
  ? Responses[keyof Responses & (200 | 201 | 204)] extends JsonContent<
      infer Body
    >
    ? Body
    : Uint8Array | void
  : never;

export type PostBody<Path extends keyof paths> = RequestBody<
  paths[Path]['post']
>;

export interface RouteRequest<Body> extends FakeRequest {
  body: Body;
  /** The values of the path's `{name}` parts. */
  params: Record<string, string>;
  user: User;
}

type Handler<Operation> = (
  request: RouteRequest<RequestBody<Operation>>,
) => ResponseBody<Operation> | Promise<ResponseBody<Operation>>;

interface RouteOptions {
  /** Default `licensed`. */
  access?: AccessLevel;
  /** Default 200. */
  status?: number;
}

interface Route extends RouteOptions {
  method: Method;
  pattern: RegExp;
  handler(request: RouteRequest<unknown>): unknown;
}

/** Paths, request bodies and responses are checked against the API schema. */
export class Router {
  private readonly routes: Route[] = [];

  constructor(private readonly accounts: FakeAccounts) {}

  get<Path extends PathWith<'get'>>(
    path: Path,
    handler: Handler<paths[Path]['get']>,
    options?: RouteOptions,
  ): void {
    const pattern = compilePath(path);
    this.routes.push({method: 'get', pattern, handler, ...options});
  }

  post<Path extends PathWith<'post'>>(
    path: Path,
    handler: Handler<paths[Path]['post']>,
    options?: RouteOptions,
  ): void {
    const pattern = compilePath(path);
    this.routes.push({method: 'post', pattern, handler, ...options});
  }

  async handleRequest(request: FakeRequest): Promise<FakeResponse> {
    try {
      return await this.callHandler(request);
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const {status, code, detail, fields} = error;
      return {status, body: {code, detail, fields}};
    }
  }

  private async callHandler(request: FakeRequest): Promise<FakeResponse> {
    const route = this.routes.find(
      ({method, pattern}) =>
        method === request.method && pattern.test(request.path),
    );
    if (!route) {
      throw createNotFoundError();
    }
    const {accounts} = this;
    accounts.assertAccess(request.token, route.access ?? 'licensed');
    const body = await route.handler({
      ...request,
      params: route.pattern.exec(request.path)?.groups ?? {},
      user: accounts.findUserByToken(request.token)!,
    });
    return {status: route.status ?? 200, body};
  }
}

function compilePath(path: string): RegExp {
  return new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
}
