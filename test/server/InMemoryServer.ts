import { createHash } from 'node:crypto';
import type { UpdateTopic } from '../../src/services';
import { accountRoutes } from './accountRoutes';
import { alertRoutes } from './alertRoutes';
import { ABNORMAL_CLOSE_CODE, InMemorySocket } from './InMemorySocket';
import {
  requireRow,
  RouteError,
  type Route,
  type RouteFailure,
  type ServerRequest,
} from './routeTypes';
import { createServerData, type ServerData } from './serverData';
import { watchlistRoutes } from './watchlistRoutes';

const ROUTE_HANDLERS = { ...accountRoutes, ...alertRoutes, ...watchlistRoutes };

export interface ServerResponse {
  status: number;
  headers: Record<string, string>;
  body?: unknown;
}

function isPublicRoute(route: Route): boolean {
  return route.startsWith('POST /auth/') && route !== 'POST /auth/signout';
}

function buildFailureResponse({
  status,
  code = 'test_failure',
  message = 'The request failed.',
  fieldErrors,
  retryAfterSeconds,
}: RouteFailure): ServerResponse {
  return {
    status,
    headers: retryAfterSeconds ? { 'retry-after': `${retryAfterSeconds}` } : {},
    body: { code, message, fieldErrors },
  };
}

function buildSuccessResponse(request: ServerRequest, body: unknown): ServerResponse {
  if (body === undefined) {
    return { status: 204, headers: {} };
  }
  const etag = `"${createHash('sha1').update(JSON.stringify(body)).digest('hex')}"`;
  return request.headers['If-None-Match'] === etag
    ? { status: 304, headers: { etag } }
    : { status: 200, headers: { etag }, body };
}

/** The API's routes over plain data, with no business rule. It can delay, fail or return 401. */
export class InMemoryServer {
  readonly data: ServerData;
  isReachable = true;
  /** The latency of every response. */
  delayMs = 0;
  /** Server time minus device time. */
  clockSkewMs = 0;
  requests: ServerRequest[] = [];
  sockets: InMemorySocket[] = [];

  private readonly routeFailures = new Map<Route, RouteFailure>();
  private readonly routeDelaysMs = new Map<Route, number>();

  constructor(data?: Partial<ServerData>) {
    this.data = createServerData(data);
  }

  getRequests(route: Route): ServerRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  failRoute(route: Route, failure: RouteFailure): void {
    this.routeFailures.set(route, failure);
  }

  /** The route is handled at once, and its response arrives after `delayMs`. */
  delayRoute(route: Route, delayMs: number): void {
    this.routeDelaysMs.set(route, delayMs);
  }

  restoreRoute(route: Route): void {
    this.routeFailures.delete(route);
    this.routeDelaysMs.delete(route);
  }

  /** Makes every existing token invalid. */
  endSessions(): void {
    this.data.sessionTokens = [];
  }

  publishUpdate(...topics: UpdateTopic[]): void {
    this.sockets.forEach(socket => socket.deliverUpdate(topics));
  }

  closeSockets(code = ABNORMAL_CLOSE_CODE): void {
    this.sockets.forEach(socket => socket.close(code));
  }

  acceptSocket(url: string): InMemorySocket {
    const socket = new InMemorySocket(url, this);
    this.sockets.push(socket);
    return socket;
  }

  getCurrentTime(): string {
    return new Date(Date.now() + this.clockSkewMs).toISOString();
  }

  getDelayMs(route: Route): number {
    return this.routeDelaysMs.get(route) ?? this.delayMs;
  }

  handleRequest(request: ServerRequest): ServerResponse {
    this.requests.push(request);
    try {
      return buildSuccessResponse(request, this.runRouteHandler(request));
    } catch (error) {
      if (error instanceof RouteError) {
        return buildFailureResponse(error.failure);
      }
      throw error;
    }
  }

  private runRouteHandler(request: ServerRequest): unknown {
    const failure = this.routeFailures.get(request.route);
    if (failure) {
      throw new RouteError(failure);
    }
    const isAuthenticated = this.data.sessionTokens.some(
      token => request.headers.Authorization === `Bearer ${token}`,
    );
    if (!isAuthenticated && !isPublicRoute(request.route)) {
      throw new RouteError({ status: 401, code: 'invalid_session' });
    }
    const handleRoute = requireRow(ROUTE_HANDLERS[request.route]);
    // The app's typed API modules have built the body for this route.
    return handleRoute(this.data, request as ServerRequest<never>);
  }
}
