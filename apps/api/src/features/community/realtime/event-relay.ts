import pLimit from 'p-limit';
import type { AppContext } from '../../../context';
import { startNotificationListener } from '../../../events/notification-listener';
import { EVENT_NOTIFICATION, type EventEnvelope } from '../../../events/publish-event';
import type { SocketHub } from './socket-hub';

/** Sent by a trigger on `sessions`, so sign-out and account deletion both close sockets. */
const SESSION_END_NOTIFICATION = 'session_end';
/** Sent with the garden's id by triggers on `gardens` and `score_totals`. */
const ACHIEVEMENTS_NOTIFICATION = 'achievements_change';
const SESSION_CHECK_INTERVAL_MS = 30_000;

/** Passes the database's notifications to `hub` until the returned function is called. */
export async function startEventRelay(
  context: AppContext,
  hub: SocketHub,
): Promise<() => Promise<void>> {
  // One task at a time keeps events in commit order and takes one pooled connection at most.
  const runInOrder = pLimit(1);
  function enqueueTask(task: () => Promise<void>): void {
    runInOrder(task).catch((error: unknown) =>
      context.logger.error({ err: error }, 'socket relay failed'),
    );
  }
  const checkSessions = () => enqueueTask(() => hub.closeEndedSessions());

  const stopListener = await startNotificationListener(context, {
    handlers: {
      [EVENT_NOTIFICATION]: (json) =>
        enqueueTask(() => hub.deliverEvent(JSON.parse(json) as EventEnvelope)),
      [ACHIEVEMENTS_NOTIFICATION]: (gardenId) =>
        enqueueTask(() => hub.deliverEvent(createAchievementsEnvelope(gardenId))),
      [SESSION_END_NOTIFICATION]: (sessionId) => hub.closeSession(sessionId),
    },
    onReconnect() {
      checkSessions();
      hub.requestResync();
    },
  });
  const sessionTimer = setInterval(checkSessions, SESSION_CHECK_INTERVAL_MS);

  return async () => {
    clearInterval(sessionTimer);
    await stopListener();
    runInOrder.clearQueue();
  };
}

function createAchievementsEnvelope(gardenId: string): EventEnvelope {
  return {
    event: { type: 'achievementsChanged', gardenId },
    audience: { channels: [`garden:${gardenId}`], record: { type: 'garden', id: gardenId } },
  };
}
