import type { paths } from '../../src/types/api.generated';
import type { ServerData } from './serverData';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonContent<Body> = { content: { 'application/json': Body } };

/** A route as the OpenAPI file names it, such as "PATCH /items/{id}". */
export type Route = `${Uppercase<Method>} ${keyof paths}`;

type Operation<R extends Route> = R extends `${infer M} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<M> & Method]
  : never;

type RequestBody<R extends Route> =
  Operation<R> extends { requestBody: JsonContent<infer Body> } ? Body : unknown;

type ResponseBody<R extends Route> =
  Operation<R> extends {
    responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
  }
    ? Body
    : void;

export interface ServerRequest<Body = unknown> {
  route: Route;
  path: string;
  query: Record<string, string | string[] | undefined>;
  headers: Record<string, unknown>;
  body: Body;
  /** ISO 8601, on the server's clock. */
  receivedAt: string;
}

export type RouteHandlers = {
  [R in Route]?: (data: ServerData, request: ServerRequest<RequestBody<R>>) => ResponseBody<R>;
};

export interface RouteFailure {
  status: number;
  code?: string;
  message?: string;
  fieldErrors?: Record<string, string>;
  retryAfterSeconds?: number;
}

export class RouteError extends Error {
  readonly failure: RouteFailure;

  constructor(failure: RouteFailure) {
    super(`The route failed with status ${failure.status}`);
    this.failure = failure;
  }
}

export function requireRow<Row>(row: Row | null | undefined): Row {
  if (!row) {
    throw new RouteError({ status: 404, code: 'not_found', message: 'We couldn’t find that.' });
  }
  return row;
}
