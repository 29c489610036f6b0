import {
  SOCKET_CLOSE_CODES,
  SOCKET_PATH,
  type Channel,
  type ClientMessage,
  type ServerMessage,
  type SocketEvent,
} from '@plotling/contract';
import { ExponentialBackoff, WebsocketBuilder, type Websocket } from 'websocket-ts';

const POLL_INTERVAL_MS = 30_000;
const UNAUTHORIZED_DELAY_MS = 2000;
const MAX_BACKOFF_EXPONENT = 6;

export type SocketListener = (event: SocketEvent) => void;

interface ConnectionOptions {
  apiUrl: string;
  token: string;
  /** Called whenever events may have been missed: every 30 s while disconnected, and afterwards. */
  onResync(): void;
  onUnauthorized(): void;
}

/** Doubles from 1–2 s to 32–64 s. The jitter spreads the clients' return to a restarted server. */
function createBackoff(): ExponentialBackoff {
  return new ExponentialBackoff(Math.round(500 * (1 + Math.random())), MAX_BACKOFF_EXPONENT);
}

/** Listeners and subscriptions outlive connections. */
export class SocketClient {
  private readonly listeners = new Set<SocketListener>();
  private readonly subscriberCounts = new Map<Channel, number>();
  private socket: Websocket | undefined;
  private hasMissedEvents = false;
  private unauthorizedTimer: ReturnType<typeof setTimeout> | undefined;
  private pollTimer: ReturnType<typeof setInterval> | undefined;

  connect(options: ConnectionOptions): void {
    this.startPolling(options);
    this.socket = new WebsocketBuilder(options.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH)
      .withBackoff(createBackoff())
      .onOpen(() => this.handleOpen(options))
      .onMessage((socket, { data }) => {
        if (!socket.closedByUser) this.handleMessage(JSON.parse(data), options);
      })
      .onClose((socket, { code }) => {
        if (!socket.closedByUser) this.handleClose(code, options);
      })
      .build();
  }

  disconnect(): void {
    clearTimeout(this.unauthorizedTimer);
    this.stopPolling();
    this.hasMissedEvents = true;
    this.socket?.close();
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

  /** Dropped while disconnected, since `handleOpen` sends the current subscriptions. */
  private sendMessage(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  private handleOpen({ token }: ConnectionOptions): void {
    this.sendMessage({ type: 'authenticate', token });
    for (const channel of this.subscriberCounts.keys()) {
      this.sendMessage({ type: 'subscribe', channel });
    }
  }

  private handleMessage(message: ServerMessage, { onResync }: ConnectionOptions): void {
    switch (message.type) {
      case 'ready':
        this.stopPolling();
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

    if (code !== SOCKET_CLOSE_CODES.unauthorized) return;
    this.socket?.close();
    // Delayed, so that a sign-out on this device finishes first.
    this.unauthorizedTimer = setTimeout(options.onUnauthorized, UNAUTHORIZED_DELAY_MS);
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
