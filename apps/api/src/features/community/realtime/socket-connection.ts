import type { WebSocket } from '@fastify/websocket';
import {
  clientMessageSchema,
  LIMITS,
  SOCKET_CLOSE_CODES,
  type ClientMessage,
} from '@plotling/contract';
import pLimit from 'p-limit';
import { ZodError } from 'zod';
import type { AppContext } from '../../../context';
import { ApiError } from '../../../lib/api-error';
import { authenticateToken } from '../../account/auth/session.service';
import { sendMessage, type Connection, type SocketHub } from './socket-hub';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const PING_INTERVAL_MS = 30_000;

/** The token arrives as the first message: a browser cannot set a header, and URLs get logged. */
export function serveSocket(context: AppContext, hub: SocketHub, socket: WebSocket): void {
  let connection: Connection | undefined;
  const isOpen = () => socket.readyState === socket.OPEN;
  const authenticationTimer = setTimeout(
    () => socket.close(SOCKET_CLOSE_CODES.authenticationTimeout),
    AUTHENTICATION_TIMEOUT_MS,
  );

  async function authenticateSocket(token: string): Promise<void> {
    clearTimeout(authenticationTimer);
    const { sessionId, userId } = await authenticateToken(context, token);
    if (!isOpen()) return;
    connection = { socket, sessionId, userId, channels: new Set() };
    hub.addConnection(connection);
    sendMessage([connection], { type: 'ready' });
  }

  async function handleMessage(message: ClientMessage): Promise<void> {
    if (!isOpen()) return;
    if (message.type === 'authenticate') {
      if (connection) return socket.close(SOCKET_CLOSE_CODES.invalidMessage);
      return authenticateSocket(message.token);
    }
    if (!connection) return socket.close(SOCKET_CLOSE_CODES.invalidMessage);
    if (message.type === 'unsubscribe') return hub.unsubscribe(connection, message.channel);
    if (connection.channels.size > LIMITS.channelsPerSocket) {
      return socket.close(SOCKET_CLOSE_CODES.tooManyChannels);
    }
    await hub.subscribe(connection, message.channel);
    sendMessage([connection], { type: 'subscribed', channel: message.channel });
  }

  const runInOrder = pLimit(1);
  socket.on('message', (data) => {
    runInOrder(() => handleMessage(clientMessageSchema.parse(JSON.parse(String(data))))).catch(
      (error: unknown) => socket.close(reportSocketError(context, error)),
    );
  });
  socket.once('close', () => clearTimeout(authenticationTimer));
  startHeartbeat(socket);
}

/** Returns the close code for `error`, and logs it when the server is at fault. */
function reportSocketError({ logger }: AppContext, error: unknown): number {
  if (error instanceof SyntaxError || error instanceof ZodError) {
    return SOCKET_CLOSE_CODES.invalidMessage;
  }
  if (error instanceof ApiError && error.code === 'unauthorized') {
    return SOCKET_CLOSE_CODES.unauthorized;
  }
  logger.error({ err: error }, 'socket message failed');
  return SOCKET_CLOSE_CODES.tryAgainLater;
}

/** A phone that loses its network sends no close frame. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
  }, PING_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.once('close', () => clearInterval(timer));
}
