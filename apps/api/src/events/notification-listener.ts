import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { AppContext } from '../context';

const RECONNECT_DELAY_MS = 500;
const HEALTH_CHECK_INTERVAL_MS = 15_000;
const TIMEOUT_MS = 10_000;

interface ListenerOptions {
  /** By the name of the PostgreSQL notification channel. */
  handlers: Record<string, (payload: string) => void>;
  /** Notifications that were sent while the connection was down are lost. */
  onReconnect(): void;
}

/** LISTENs on its own connection, and reconnects until the returned function is called. */
export async function startNotificationListener(
  context: AppContext,
  options: ListenerOptions,
): Promise<() => Promise<void>> {
  const stopController = new AbortController();
  const { signal } = stopController;
  let connection = await openConnection(context, options);

  async function maintainConnection(): Promise<void> {
    while (!signal.aborted) {
      try {
        await connection.waitUntilClosed(signal);
        await sleep(RECONNECT_DELAY_MS, undefined, { signal });
        connection = await openConnection(context, options);
        options.onReconnect();
      } catch (error) {
        if (!signal.aborted) context.logger.warn({ err: error }, 'LISTEN reconnection failed');
      }
    }
  }

  const maintenance = maintainConnection();
  return async () => {
    stopController.abort();
    await maintenance;
    await connection.close();
  };
}

async function openConnection({ settings, logger }: AppContext, { handlers }: ListenerOptions) {
  const client = new pg.Client({
    connectionString: settings.DATABASE_URL,
    application_name: 'plotling-listener',
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  const failureController = new AbortController();
  client.on('error', (error) => failureController.abort(error));
  client.on('notification', ({ channel, payload = '' }) => handlers[channel]?.(payload));

  try {
    await client.connect();
    for (const channel of Object.keys(handlers)) await client.query(`LISTEN ${channel}`);
  } catch (error) {
    await client.end();
    throw error;
  }

  /** Resolves when the connection is lost or `stopSignal` aborts. */
  async function waitUntilClosed(stopSignal: AbortSignal): Promise<void> {
    const signal = AbortSignal.any([stopSignal, failureController.signal]);
    try {
      while (!signal.aborted) {
        await sleep(HEALTH_CHECK_INTERVAL_MS, undefined, { signal });
        // A half-open connection raises no error until something is sent.
        await client.query('SELECT 1');
      }
    } catch (error) {
      if (!stopSignal.aborted) logger.warn({ err: error }, 'LISTEN connection lost');
      failureController.abort(error);
    }
    await client.end();
  }

  return { waitUntilClosed, close: () => client.end() };
}
