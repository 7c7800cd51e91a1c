import { isCancel, type AxiosError } from 'axios';
import type { ApiSchemas } from '../../types';
import { SECOND_MS } from '../../utils';

const RETRYABLE_CLIENT_STATUSES = [408, 429];
const GATEWAY_STATUSES = [502, 503, 504];

/** Partial, because a proxy in front of the server answers with a body of its own. */
export type ErrorBody = Partial<ApiSchemas['ValidationErrorResponse']> | null;

interface ApiErrorDetails {
  status: number | null;
  code: string;
  message: string;
  fieldErrors?: Record<string, string>;
  retryAfterMs?: number | null;
}

/** A failed request. Its `message` can be shown to the user. */
export class ApiError extends Error {
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;
  readonly retryAfterMs: number | null;

  constructor(details: ApiErrorDetails) {
    super(details.message);
    this.name = 'ApiError';
    this.status = details.status;
    this.code = details.code;
    this.fieldErrors = details.fieldErrors ?? {};
    this.retryAfterMs = details.retryAfterMs ?? null;
  }
}

/** Whether the server refused the request itself, so that repeating it cannot succeed. */
export function isPermanentError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

export function isInvalidSessionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** A `catch` handler for a request whose failure needs no action. Other errors are rethrown. */
export function ignoreApiError(error: unknown): void {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}

export function convertToApiError(error: AxiosError<ErrorBody>): ApiError {
  const { response } = error;
  if (isCancel(error)) {
    return new ApiError({
      status: null,
      code: 'session_ended',
      message: 'You have been signed out.',
    });
  }
  if (!response) {
    return new ApiError({
      status: null,
      code: 'unreachable',
      message: 'You’re offline. Check your connection and try again.',
    });
  }

  // Without a `code`, these statuses come from a proxy that cannot reach the server.
  const fallbackCode = GATEWAY_STATUSES.includes(response.status)
    ? 'unreachable'
    : 'unexpected_response';
  const retryAfterSeconds = Number(response.headers['retry-after']);
  return new ApiError({
    status: response.status,
    code: response.data?.code ?? fallbackCode,
    message:
      response.data?.message ??
      'Something went wrong on our side. Try again in a moment.',
    fieldErrors: response.data?.fieldErrors,
    retryAfterMs: retryAfterSeconds >= 0 ? retryAfterSeconds * SECOND_MS : null,
  });
}
