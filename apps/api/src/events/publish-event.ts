import type { Channel, SocketEvent } from '@plotling/contract';
import type { AppContext } from '../context';
import type { AccessRequirement } from '../features/access/access.queries';

export const EVENT_NOTIFICATION = 'socket_event';
/** NOTIFY refuses 8,000 bytes. */
const CHANNELS_PER_NOTIFICATION = 150;

/**
 * `user:<userId>` reaches every socket of that user, `owner:<userId>` the subscribers of any of
 * that user's records, and `followers:<gardenId>` the `feed` of that garden's followers and owner.
 */
export type ServerChannel = Channel | `${'user' | 'owner' | 'followers'}:${string}`;

/** The subscribers of `channels` who meet the access requirement when the event is delivered. */
export interface Audience extends AccessRequirement {
  channels: ServerChannel[];
}

export interface EventEnvelope {
  event: SocketEvent;
  audience: Audience;
}

/** Reaches the sockets of every server process. Inside a transaction, only once it commits. */
export async function publishEvent(
  { database }: AppContext,
  event: SocketEvent,
  audience: Audience,
): Promise<void> {
  for (let start = 0; start < audience.channels.length; start += CHANNELS_PER_NOTIFICATION) {
    const channels = audience.channels.slice(start, start + CHANNELS_PER_NOTIFICATION);
    const envelope: EventEnvelope = { event, audience: { ...audience, channels } };
    await database.query('SELECT pg_notify($1, $2)', [
      EVENT_NOTIFICATION,
      JSON.stringify(envelope),
    ]);
  }
}
