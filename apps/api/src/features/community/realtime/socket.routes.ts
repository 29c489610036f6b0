import { SOCKET_PATH } from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { startEventRelay } from './event-relay';
import { serveSocket } from './socket-connection';
import { SocketHub } from './socket-hub';

export const registerSocketRoutes: RouteModule = (router, context) => {
  const hub = new SocketHub(context);

  // A worker process never listens, so it opens no LISTEN connection.
  let stopRelay: (() => Promise<void>) | undefined;
  router.addHook('onReady', async () => {
    stopRelay = await startEventRelay(context, hub);
  });
  router.addHook('onClose', async () => stopRelay?.());

  // The socket authenticates with its first message instead of a header.
  router.get(SOCKET_PATH, { websocket: true, schema: { security: [] } }, (socket) =>
    serveSocket(context, hub, socket),
  );
};
