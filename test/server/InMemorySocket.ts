import type { UpdateTopic } from '../../src/services';

const ALL_TOPICS: UpdateTopic[] = ['account', 'watchlist', 'prefs', 'alerts'];
const NORMAL_CLOSE_CODE = 1000;
export const ABNORMAL_CLOSE_CODE = 1006;
export const INVALID_SESSION_CLOSE_CODE = 4401;

interface SocketServer {
  isReachable: boolean;
  data: { sessionTokens: string[] };
}

/** Stands in for a `WebSocket` that is connected to `/updates`. */
export class InMemorySocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  isClosed = false;

  readonly url: string;
  private readonly server: SocketServer;

  constructor(url: string, server: SocketServer) {
    this.url = url;
    this.server = server;
    Promise.resolve().then(() =>
      server.isReachable ? this.onopen?.() : this.close(ABNORMAL_CLOSE_CODE),
    );
  }

  send(message: string): void {
    if (this.server.data.sessionTokens.includes(JSON.parse(message).token)) {
      this.deliverUpdate(ALL_TOPICS);
    } else {
      this.close(INVALID_SESSION_CLOSE_CODE);
    }
  }

  close(code = NORMAL_CLOSE_CODE): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.onclose?.({ code });
    }
  }

  deliverUpdate(topics: UpdateTopic[]): void {
    if (!this.isClosed) {
      this.onmessage?.({ data: JSON.stringify({ topics }) });
    }
  }
}
