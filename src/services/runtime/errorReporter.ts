import type { CrashReporter } from '../adapters';

const STACK_FRAME_PATTERN = /^\s+at /;
const IDENTIFIER_PATTERN = /^\w{1,40}$/;

export type ErrorReporter = (error: unknown) => void;

/**
 * Keeps an error's type, code, HTTP status and stack frames. The message and all other
 * properties are discarded, because they can hold an e-mail address, a token or a listing.
 */
export function sanitizeError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`A value of type ${typeof error} was thrown`);
  }

  const code = 'code' in error ? error.code : null;
  const status = 'status' in error ? error.status : null;
  const summary = [error.name, code, status]
    .map(value => String(value ?? ''))
    .filter(value => IDENTIFIER_PATTERN.test(value))
    .join(' ');
  const stackFrames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));

  const sanitizedError = new Error(summary);
  sanitizedError.stack = [`Error: ${summary}`, ...stackFrames].join('\n');
  return sanitizedError;
}

/** Reports each distinct error once per process, because a retry repeats a lasting fault. */
export function createErrorReporter(
  crashReporter: CrashReporter,
): ErrorReporter {
  const reportedStacks = new Set<string | undefined>();

  return error => {
    const sanitizedError = sanitizeError(error);
    if (!reportedStacks.has(sanitizedError.stack)) {
      reportedStacks.add(sanitizedError.stack);
      crashReporter.recordError(sanitizedError);
    }
  };
}
