import { SOCKET_CLOSE_CODES, type Channel, type ServerMessage } from '@plotling/contract';
import type { WebSocket } from '@fastify/websocket';
import type { AppContext } from '../../../context';
import type { EventEnvelope, ServerChannel } from '../../../events/publish-event';
import {
  filterPermittedSessions,
  findOwnerIds,
  type RecordReference,
  type AccessRequirement,
} from '../../access/access.queries';
import { listFeedReaderIds } from '../follows/follow.service';

export interface Connection {
  socket: WebSocket;
  sessionId: string;
  userId: string;
  channels: Set<ServerChannel>;
}

export function sendMessage(connections: Iterable<Connection>, message: ServerMessage): void {
  const json = JSON.stringify(message);
  for (const { socket } of connections) socket.send(json);
}

/**
 * The authenticated sockets of this process. Subscribing grants nothing: access is checked for each
 * event, so a block or a change of visibility applies to sockets that are already open.
 */
export class SocketHub {
  private readonly connections = new Set<Connection>();
  private readonly subscribersByChannel = new Map<ServerChannel, Set<Connection>>();
  /** Read on subscription, because the record may be gone by the time its owner's event arrives. */
  private readonly ownerIdsByChannel = new Map<ServerChannel, string[]>();

  constructor(private readonly context: AppContext) {}

  addConnection(connection: Connection): void {
    this.connections.add(connection);
    this.addSubscriber(connection, `user:${connection.userId}`);
    connection.socket.once('close', () => {
      this.connections.delete(connection);
      for (const channel of connection.channels) this.unsubscribe(connection, channel);
    });
  }

  async subscribe(connection: Connection, channel: Channel): Promise<void> {
    this.addSubscriber(connection, channel);
    const [type, id] = channel.split(':');
    if (!id || this.ownerIdsByChannel.has(channel)) return;
    const ownerIds = await findOwnerIds(this.context, { type, id } as RecordReference);
    if (ownerIds.length > 0 && this.subscribersByChannel.has(channel)) {
      this.ownerIdsByChannel.set(channel, ownerIds);
    }
  }

  private addSubscriber(connection: Connection, channel: ServerChannel): void {
    const subscribers = this.subscribersByChannel.get(channel) ?? new Set();
    this.subscribersByChannel.set(channel, subscribers.add(connection));
    connection.channels.add(channel);
  }

  unsubscribe(connection: Connection, channel: ServerChannel): void {
    const subscribers = this.subscribersByChannel.get(channel);
    subscribers?.delete(connection);
    if (subscribers?.size === 0) {
      this.subscribersByChannel.delete(channel);
      this.ownerIdsByChannel.delete(channel);
    }
    connection.channels.delete(channel);
  }

  async deliverEvent({ event, audience }: EventEnvelope): Promise<void> {
    try {
      const subscriberLists = await Promise.all(
        audience.channels.map((channel) => this.resolveChannel(channel)),
      );
      const subscribers = [...new Set(subscriberLists.flat())];
      const { permitted } = await this.partitionByAccess(subscribers, audience);
      sendMessage(permitted, event);
    } catch (error) {
      this.requestResync();
      throw error;
    }
  }

  requestResync(): void {
    sendMessage(this.connections, { type: 'resync' });
  }

  closeSession(sessionId: string): void {
    for (const connection of this.connections) {
      if (connection.sessionId === sessionId) closeAsUnauthorized(connection);
    }
  }

  /** Catches sessions that expired, or that ended while no notification could arrive. */
  async closeEndedSessions(): Promise<void> {
    const { refused } = await this.partitionByAccess([...this.connections]);
    refused.forEach(closeAsUnauthorized);
  }

  private async resolveChannel(channel: ServerChannel): Promise<Connection[]> {
    const [type, id = ''] = channel.split(':');
    if (type === 'owner') {
      return [...this.ownerIdsByChannel]
        .filter(([, ownerIds]) => ownerIds.includes(id))
        .flatMap(([ownedChannel]) => this.listSubscribers(ownedChannel));
    }
    if (type === 'followers' && this.subscribersByChannel.has('feed')) {
      return (await listFeedReaderIds(this.context, id))
        .flatMap((userId) => this.listSubscribers(`user:${userId}`))
        .filter((connection) => connection.channels.has('feed'));
    }
    return this.listSubscribers(channel);
  }

  private listSubscribers(channel: ServerChannel): Connection[] {
    return [...(this.subscribersByChannel.get(channel) ?? [])];
  }

  private async partitionByAccess(connections: Connection[], requirement?: AccessRequirement) {
    if (connections.length === 0) return { permitted: [], refused: [] };
    const sessionIds = connections.map((connection) => connection.sessionId);
    const permittedIds = await filterPermittedSessions(this.context, sessionIds, requirement);
    return {
      permitted: connections.filter(({ sessionId }) => permittedIds.has(sessionId)),
      refused: connections.filter(({ sessionId }) => !permittedIds.has(sessionId)),
    };
  }
}

function closeAsUnauthorized({ socket }: Connection): void {
  socket.close(SOCKET_CLOSE_CODES.unauthorized);
}
