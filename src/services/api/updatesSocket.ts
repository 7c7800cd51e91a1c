import { createBackoff, type ErrorReporter } from '../runtime';
import type { Credentials } from './credentials';

const INVALID_SESSION_CLOSE_CODE = 4401;

export const UPDATE_TOPICS = [
  'account',
  'watchlist',
  'prefs',
  'alerts',
] as const;

export type UpdateTopic = (typeof UPDATE_TOPICS)[number];

interface Dependencies {
  apiUrl: string;
  credentials: Credentials;
  reportError: ErrorReporter;
  onUpdate: (topics: UpdateTopic[]) => void;
  onSessionInvalid: () => void;
}

/** Receives the topics to refetch. The server's first message on a connection lists all of them. */
export function createUpdatesSocket({
  apiUrl,
  credentials,
  reportError,
  onUpdate,
  onSessionInvalid,
}: Dependencies) {
  const backoff = createBackoff(openSocket);
  let currentSocket: WebSocket | null = null;

  async function authenticateSocket(socket: WebSocket): Promise<void> {
    try {
      socket.send(JSON.stringify({ token: await credentials.loadToken() }));
    } catch (error) {
      reportError(error);
      socket.close();
    }
  }

  function openSocket(): void {
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/updates`);
    socket.onopen = () => authenticateSocket(socket);
    socket.onmessage = event => {
      const update: { topics: UpdateTopic[] } = JSON.parse(event.data);
      backoff.cancelRetry();
      onUpdate(update.topics);
    };
    socket.onclose = event => {
      if (event.code === INVALID_SESSION_CLOSE_CODE) {
        onSessionInvalid();
      } else {
        backoff.scheduleRetry();
      }
    };
    currentSocket = socket;
  }

  function disconnect(): void {
    backoff.cancelRetry();
    if (currentSocket) {
      currentSocket.onopen = null;
      currentSocket.onmessage = null;
      currentSocket.onclose = null;
      currentSocket.close();
      currentSocket = null;
    }
  }

  /** Replaces an existing connection, which can be dead after a network change. */
  function connect(): void {
    disconnect();
    openSocket();
  }

  return { connect, disconnect };
}
