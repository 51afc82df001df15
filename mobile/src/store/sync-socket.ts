import {
  HEARTBEAT_INTERVAL_MS,
  LIVE_PATH,
  serverMessageSchema,
  type AuthenticateMessage,
  type ServerMessage,
} from '@duru/core/api/live';

import { RetryTimer } from './retry-timer';
import type { TripSync } from './trip-sync';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;
/** A server that dies between a commit and its NOTIFY reports nothing, so the app also polls. */
const HEARTBEATS_PER_POLL = 3;

interface SyncSocketOptions {
  apiUrl: string;
  getToken: () => string | undefined;
  sync: Pick<TripSync, 'syncInBackground' | 'syncTripInBackground'>;
}

/** A newer server may send types that this build does not know. */
function parseMessage(data: unknown): ServerMessage | undefined {
  try {
    return serverMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** Keeps a WebSocket open, and starts a sync whenever the server reports a new trip version. */
export class SyncSocket {
  private readonly options: SyncSocketOptions;
  private readonly retryTimer = new RetryTimer(() => this.connect());
  private socket: WebSocket | null = null;
  private heartbeatCount = 0;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: SyncSocketOptions) {
    this.options = options;
  }

  /** Replaces any current connection, which a change of network may have broken silently. */
  connect(): void {
    this.disconnect();
    const token = this.options.getToken();
    if (!token) {
      return;
    }
    const socket = new WebSocket(this.options.apiUrl.replace(/^http/, 'ws') + LIVE_PATH);
    socket.onopen = () => {
      socket.send(JSON.stringify({ type: 'authenticate', token } satisfies AuthenticateMessage));
    };
    socket.onmessage = event => this.handleMessage(parseMessage(event.data));
    socket.onerror = socket.onclose = () => this.handleFailure();
    this.socket = socket;
    this.restartIdleTimer(CONNECTION_TIMEOUT_MS);
  }

  disconnect(): void {
    this.retryTimer.cancel();
    clearTimeout(this.idleTimer);
    const { socket } = this;
    this.socket = null;
    if (socket) {
      socket.onmessage = socket.onerror = socket.onclose = () => {};
      socket.close();
    }
  }

  private handleMessage(message: ServerMessage | undefined): void {
    this.restartIdleTimer(IDLE_TIMEOUT_MS);
    if (message?.type === 'ready') {
      this.retryTimer.resetDelay();
      this.options.sync.syncInBackground();
    } else if (message?.type === 'trip') {
      this.options.sync.syncTripInBackground(message.tripId, message.version);
    } else if (message?.type === 'heartbeat' && ++this.heartbeatCount % HEARTBEATS_PER_POLL === 0) {
      this.options.sync.syncInBackground();
    }
  }

  private handleFailure(): void {
    this.disconnect();
    this.retryTimer.schedule();
    // Finds a removal or sign-out at once, and acts as polling on a network that blocks sockets.
    this.options.sync.syncInBackground();
  }

  private restartIdleTimer(timeoutMs: number): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.handleFailure(), timeoutMs);
  }
}
