export { createSession } from './session';
export {
  createSessionState,
  type SessionState,
  type SessionStatus,
} from './sessionState';
export { createSignOutQueue, type SignOutQueue } from './signOutQueue';
