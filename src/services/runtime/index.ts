export { createConnectionStore, type ConnectionStore } from './connectionStore';
export {
  createErrorReporter,
  sanitizeError,
  type ErrorReporter,
} from './errorReporter';
export { createForegroundStore, type ForegroundStore } from './foregroundStore';
export { createServerClock, type ServerClock } from './serverClock';
export { createBackoff, createTimer, type Backoff } from './timers';
export {
  createUserNotices,
  LIMIT_REACHED_NOTICE,
  type UserNotices,
} from './userNotices';
