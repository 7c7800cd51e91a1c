export { createSession, type Session } from './session';
export {
  createSessionState,
  type SessionState,
  type SessionStatus,
} from './sessionState';
