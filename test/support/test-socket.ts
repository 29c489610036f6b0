import { once } from 'node:events';
import {
  SOCKET_PATH,
  type Channel,
  type ClientMessage,
  type ServerMessage,
} from '@plotling/contract';
import { WebSocket } from 'ws';
import { publishEvent } from '../../apps/api/src/events/publish-event';
import type { TestServer, TestUser } from './test-server';

/** An open socket that has not authenticated. */
export async function openSocket(apiUrl: string) {
  const socket = new WebSocket(apiUrl + SOCKET_PATH);
  const messages: ServerMessage[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data)) as ServerMessage));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  /** Waits for a message of `type`, and consumes and returns the messages before it. */
  async function readUntil(type: ServerMessage['type']): Promise<ServerMessage[]> {
    const findIndex = () => messages.findIndex((message) => message.type === type);
    while (findIndex() < 0) await once(socket, 'message');
    return messages.splice(0, findIndex() + 1).slice(0, -1);
  }

  const sendMessage = (message: ClientMessage) => socket.send(JSON.stringify(message));
  return { socket, closeCode, sendMessage, readUntil };
}

/** An authenticated socket that is subscribed to `channels`. */
export async function connectSocket(
  server: Pick<TestServer, 'apiUrl' | 'context'>,
  user: Pick<TestUser, 'token' | 'userId'>,
  channels: Channel[] = [],
) {
  const client = await openSocket(server.apiUrl);
  client.sendMessage({ type: 'authenticate', token: user.token });
  await client.readUntil('ready');
  for (const channel of channels) {
    client.sendMessage({ type: 'subscribe', channel });
    await client.readUntil('subscribed');
  }

  /** Events arrive in commit order, so none that was published earlier can follow the marker. */
  async function readEvents(): Promise<ServerMessage[]> {
    const marker = 'testMarker' as 'activityChanged';
    await publishEvent(server.context, { type: marker }, { channels: [`user:${user.userId}`] });
    return client.readUntil(marker);
  }

  return { ...client, readEvents };
}
