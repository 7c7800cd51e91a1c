import axios, {
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { SECOND_MS } from '../../utils';
import type { ConnectionStore, ErrorReporter, ServerClock } from '../runtime';
import { ApiError, convertToApiError, type ErrorBody } from './apiError';
import type { Credentials } from './credentials';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

interface Dependencies {
  apiUrl: string;
  clock: ServerClock;
  connectionStore: ConnectionStore;
  credentials: Credentials;
  reportError: ErrorReporter;
  onSessionInvalid: () => void;
}

export type HttpClient = ReturnType<typeof createHttpClient>;

export function createHttpClient({
  apiUrl,
  clock,
  connectionStore,
  credentials,
  reportError,
  onSessionInvalid,
}: Dependencies) {
  const axiosInstance = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Repeats the key of an array parameter without brackets, as the server expects.
    paramsSerializer: { indexes: null },
  });

  async function getAuthorizationHeader(): Promise<string | undefined> {
    try {
      const token = await credentials.loadToken();
      return token ? `Bearer ${token}` : undefined;
    } catch (error) {
      reportError(error);
      throw new ApiError({
        status: null,
        code: 'token_unavailable',
        message: 'Your phone couldn’t read your sign-in. Try again.',
      });
    }
  }

  function recordResponse(response: AxiosResponse, requestTimeMs: number) {
    connectionStore.setState({ isOffline: false });
    const serverTime = response.headers['x-server-time'];
    if (typeof serverTime === 'string') {
      clock.recordServerTime(Date.parse(serverTime), requestTimeMs);
    }
  }

  /**
   * Rejects with an `ApiError`. A request is aborted when its session ends, so neither its data
   * nor its 401 can reach a later session.
   */
  async function sendRequest<Body>(
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<Body>> {
    const signal = credentials.getSessionSignal();
    const authorization = await getAuthorizationHeader();
    const requestTimeMs = Date.now();
    try {
      const response = await axiosInstance.request<Body>({
        signal,
        ...config,
        headers: { ...config.headers, Authorization: authorization },
      });
      recordResponse(response, requestTimeMs);
      return response;
    } catch (error) {
      if (!isAxiosError<ErrorBody>(error)) {
        throw error;
      }
      const apiError = convertToApiError(error);
      if (error.response) {
        recordResponse(error.response, requestTimeMs);
      }
      if (apiError.code === 'unreachable') {
        connectionStore.setState({ isOffline: true });
      }
      if (apiError.status === 401 && !signal.aborted) {
        onSessionInvalid();
      }
      throw apiError;
    }
  }

  async function requestBody<Body = void>(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    url: string,
    config?: AxiosRequestConfig,
  ): Promise<Body> {
    const response = await sendRequest<Body>({ ...config, method, url });
    return response.data;
  }

  return { sendRequest, requestBody };
}
