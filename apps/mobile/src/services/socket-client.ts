import {
  SOCKET_CLOSE_CODES,
  SOCKET_PATH,
  type Channel,
  type ClientMessage,
  type ServerMessage,
  type SocketEvent,
} from '@plotling/contract';

const POLL_INTERVAL_MS = 30_000;
const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 60_000;

export type SocketListener = (event: SocketEvent) => void;

interface ConnectionOptions {
  apiUrl: string;
  token: string;
  /** Called whenever events may have been missed: every 30 s while disconnected, and afterwards. */
  onResync(): void;
  onUnauthorized(): void;
}

/** Exponential, with jitter so that clients do not all return to a restarted server at once. */
function getBackoffMs(failureCount: number): number {
  const maxDelayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Listeners and subscriptions outlive connections. */
export class SocketClient {
  private readonly listeners = new Set<SocketListener>();
  private readonly subscriberCounts = new Map<Channel, number>();
  private socket: WebSocket | undefined;
  private failureCount = 0;
  private hasMissedEvents = false;
  private backoffTimer: ReturnType<typeof setTimeout> | undefined;
  private pollTimer: ReturnType<typeof setInterval> | undefined;

  connect(options: ConnectionOptions): void {
    this.startPolling(options);
    this.socket = new WebSocket(options.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    this.socket.onopen = () => {
      this.sendMessage({ type: 'authenticate', token: options.token });
      for (const channel of this.subscriberCounts.keys()) {
        this.sendMessage({ type: 'subscribe', channel });
      }
    };
    this.socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data), options);
    this.socket.onclose = ({ code }) => this.handleClose(code, options);
  }

  disconnect(): void {
    clearTimeout(this.backoffTimer);
    this.stopPolling();
    this.failureCount = 0;
    this.hasMissedEvents = true;
    if (!this.socket) return;

    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  /** Returns the function that removes `listener`. */
  addListener(listener: SocketListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns the function that ends this subscription. */
  subscribe(channel: Channel): () => void {
    const subscriberCount = this.subscriberCounts.get(channel) ?? 0;
    this.subscriberCounts.set(channel, subscriberCount + 1);
    if (subscriberCount === 0) this.sendMessage({ type: 'subscribe', channel });
    return () => this.unsubscribe(channel);
  }

  private unsubscribe(channel: Channel): void {
    const subscriberCount = this.subscriberCounts.get(channel) ?? 0;
    if (subscriberCount > 1) {
      this.subscriberCounts.set(channel, subscriberCount - 1);
      return;
    }
    this.subscriberCounts.delete(channel);
    this.sendMessage({ type: 'unsubscribe', channel });
  }

  private sendMessage(message: ClientMessage): void {
    if (this.socket?.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(message));
  }

  private handleMessage(message: ServerMessage, { onResync }: ConnectionOptions): void {
    switch (message.type) {
      case 'ready':
        this.stopPolling();
        this.failureCount = 0;
        if (this.hasMissedEvents) onResync();
        this.hasMissedEvents = false;
        break;
      case 'resync':
        onResync();
        break;
      case 'subscribed':
        break;
      default:
        for (const listener of this.listeners) listener(message);
    }
  }

  private handleClose(code: number | undefined, options: ConnectionOptions): void {
    this.hasMissedEvents = true;
    this.startPolling(options);

    // `onUnauthorized` is delayed too, so that a sign-out on this device finishes first.
    this.backoffTimer = setTimeout(() => {
      if (code === SOCKET_CLOSE_CODES.unauthorized) options.onUnauthorized();
      else this.connect(options);
    }, getBackoffMs(this.failureCount));
    this.failureCount += 1;
  }

  private startPolling({ onResync }: ConnectionOptions): void {
    this.pollTimer ??= setInterval(onResync, POLL_INTERVAL_MS);
  }

  private stopPolling(): void {
    clearInterval(this.pollTimer);
    this.pollTimer = undefined;
  }
}

export const socketClient = new SocketClient();
