import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { InMemoryServer } from './InMemoryServer';
import type { Route, ServerRequest } from './routeTypes';

/** Like React Native's `FormData`, and unlike Node's, it keeps a file descriptor as an object. */
class InMemoryFormData extends FormData {
  readonly fields: Record<string, unknown> = {};

  append(name: string, value: unknown): void {
    this.fields[name] = value;
  }
}

function parseBody(data: string | InMemoryFormData | undefined): unknown {
  return typeof data === 'string' ? JSON.parse(data) : data?.fields;
}

function buildRequest(config: InternalAxiosRequestConfig, receivedAt: string): ServerRequest {
  const path = config.url ?? '';
  const pathTemplate = path.replace(/^\/items\/.+/, '/items/{id}');
  return {
    route: `${config.method?.toUpperCase()} ${pathTemplate}` as Route,
    path,
    query: config.params ?? {},
    headers: config.headers.toJSON(),
    body: parseBody(config.data),
    receivedAt,
  };
}

async function simulateLatency(delayMs: number, config: InternalAxiosRequestConfig): Promise<void> {
  const timeoutMs = config.timeout || Infinity;
  await new Promise<void>(resolve => setTimeout(resolve, Math.min(delayMs, timeoutMs)));
  if (delayMs >= timeoutMs) {
    throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED, config);
  }
}

async function sendRequest(
  server: InMemoryServer,
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  if (!server.isReachable) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  const request = buildRequest(config, server.getCurrentTime());
  const { status, headers, body } = server.handleRequest(request);
  const response = {
    config,
    status,
    statusText: '',
    headers: { ...headers, 'x-server-time': request.receivedAt },
    data: JSON.stringify(body),
  };

  const delayMs = server.getDelayMs(request.route);
  if (delayMs > 0) {
    await simulateLatency(delayMs, config);
  }
  if (!config.validateStatus?.(status)) {
    const message = `Request failed with status code ${status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }
  return response;
}

/** Routes the requests of later axios instances, and every WebSocket, to `server`. */
export function installServer(server: InMemoryServer): void {
  axios.defaults.adapter = config => sendRequest(server, config);
  Object.assign(globalThis, {
    FormData: InMemoryFormData,
    WebSocket: jest.fn((url: string) => server.acceptSocket(url)),
  });
}
