import axios, {
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { SECOND_MS } from '../../utils';
import type { ConnectionStore, ErrorReporter, ServerClock } from '../runtime';
import {
  ApiError,
  convertToApiError,
  isInvalidSessionError,
  type ErrorBody,
} from './apiError';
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

  async function loadSessionToken(): Promise<string | null> {
    try {
      return await credentials.loadToken();
    } catch (error) {
      reportError(error);
      throw new ApiError({
        status: null,
        code: 'token_unavailable',
        message: 'Your phone couldn’t read your sign-in. Try again.',
      });
    }
  }

  function recordServerTime(response: AxiosResponse, requestTimeMs: number) {
    const serverTime = response.headers['x-server-time'];
    if (typeof serverTime === 'string') {
      clock.recordServerTime(Date.parse(serverTime), requestTimeMs);
    }
  }

  /** Rejects with an `ApiError`. The outcome has no effect on the current session. */
  async function sendRequestWithToken<Body>(
    token: string | null,
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<Body>> {
    const authorization = token ? `Bearer ${token}` : undefined;
    const requestTimeMs = Date.now();
    try {
      const response = await axiosInstance.request<Body>({
        ...config,
        headers: { ...config.headers, Authorization: authorization },
      });
      connectionStore.setState({ isOffline: false });
      recordServerTime(response, requestTimeMs);
      return response;
    } catch (error) {
      if (!isAxiosError<ErrorBody>(error)) {
        throw error;
      }
      const apiError = convertToApiError(error);
      if (apiError.code === 'unreachable') {
        connectionStore.setState({ isOffline: true });
      } else if (error.response) {
        connectionStore.setState({ isOffline: false });
        recordServerTime(error.response, requestTimeMs);
      }
      throw apiError;
    }
  }

  /**
   * Sends a request of the current session. It is aborted when that session ends, so neither its
   * data nor its 401 can reach a later session.
   */
  async function sendRequest<Body>(
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<Body>> {
    const signal = credentials.getSessionSignal();
    const token = await loadSessionToken();
    try {
      return await sendRequestWithToken<Body>(token, { ...config, signal });
    } catch (error) {
      if (isInvalidSessionError(error) && !signal.aborted) {
        onSessionInvalid();
      }
      throw error;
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

  return { sendRequest, sendRequestWithToken, requestBody };
}
