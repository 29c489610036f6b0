import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { SOCKET_CLOSE_CODES } from '@plotling/contract';
import { SocketClient } from './socket-client';

const ABNORMAL_CLOSURE = 1006;

let sockets;

class FakeWebSocket {
  OPEN = 1;
  listeners = {};
  addEventListener = (type, listener) => (this.listeners[type] = listener);
  removeEventListener = (type) => (this.listeners[type] = undefined);
  sentMessages = [];
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  send(json) {
    this.sentMessages.push(JSON.parse(json));
  }
}

function receiveMessage(message) {
  sockets.at(-1).listeners.message({ data: JSON.stringify(message) });
}

function acceptConnection() {
  sockets.at(-1).readyState = sockets.at(-1).OPEN;
  sockets.at(-1).listeners.open();
  receiveMessage({ type: 'ready' });
}

function closeConnection(code = ABNORMAL_CLOSURE) {
  sockets.at(-1).listeners.close({ code });
}

function connectClient() {
  const callbacks = { onResync: jest.fn(), onUnauthorized: jest.fn() };
  const client = new SocketClient();
  client.connect({ apiUrl: 'https://api.plotling.test', token: 'token-1', ...callbacks });
  acceptConnection();
  return { client, ...callbacks };
}

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = FakeWebSocket;
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('sends the token as the first message, not in the URL', () => {
  connectClient();

  expect(sockets[0].url).toBe('wss://api.plotling.test/ws');
  expect(sockets[0].sentMessages).toEqual([{ type: 'authenticate', token: 'token-1' }]);
});

test('keeps a channel until its last subscriber unsubscribes', () => {
  const { client } = connectClient();
  const unsubscribeFirst = client.subscribe('forum');
  const unsubscribeSecond = client.subscribe('forum');

  unsubscribeFirst();
  expect(sockets[0].sentMessages.at(-1)).toEqual({ type: 'subscribe', channel: 'forum' });

  unsubscribeSecond();
  expect(sockets[0].sentMessages.at(-1)).toEqual({ type: 'unsubscribe', channel: 'forum' });
});

test('doubles the reconnection delay up to 64 s', () => {
  connectClient();

  for (const expectedDelayMs of [2000, 4000, 8000, 16_000, 32_000, 64_000, 64_000]) {
    const socketCount = sockets.length;
    closeConnection();
    jest.advanceTimersByTime(expectedDelayMs - 1);
    expect(sockets).toHaveLength(socketCount);
    jest.advanceTimersByTime(1);
    expect(sockets).toHaveLength(socketCount + 1);
  }
});

test('polls every 30 s while disconnected', () => {
  const { onResync } = connectClient();

  closeConnection();
  jest.advanceTimersByTime(90_000);

  expect(onResync).toHaveBeenCalledTimes(3);
});

test('resyncs once after reconnecting, and stops polling', () => {
  const { onResync } = connectClient();
  closeConnection();
  jest.advanceTimersByTime(2000);

  acceptConnection();
  jest.advanceTimersByTime(90_000);

  expect(onResync).toHaveBeenCalledTimes(1);
});

test('restores subscriptions after reconnecting', () => {
  const { client } = connectClient();
  client.subscribe('forum');
  closeConnection();
  jest.advanceTimersByTime(2000);

  acceptConnection();

  expect(sockets[1].sentMessages).toContainEqual({ type: 'subscribe', channel: 'forum' });
});

test('reports an ended session instead of reconnecting', () => {
  const { onUnauthorized } = connectClient();

  closeConnection(SOCKET_CLOSE_CODES.unauthorized);
  jest.advanceTimersByTime(90_000);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('disconnect cancels reconnection and polling', () => {
  const { client } = connectClient();
  closeConnection();

  client.disconnect();

  expect(jest.getTimerCount()).toBe(0);
});
