import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { StartupError } from '../../apps/api/src/settings';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/** A database on the server that `DATABASE_URL` names, or on the local one as `psql` reaches it. */
export function getDatabaseUrl(databaseName: string): string {
  const socketDirectory = existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : '/tmp';
  const localUrl = `postgres://${userInfo().username}@${encodeURIComponent(socketDirectory)}`;
  const url = new URL(process.env.DATABASE_URL || localUrl);
  url.pathname = databaseName;
  return url.href;
}

export function createDatabaseIfMissing(databaseName: string): Promise<void> {
  return runOnServer(async (client) => {
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (existing.rowCount) return;
    await client.query(
      `CREATE DATABASE ${client.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  });
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runOnServer(async (client) => {
    // `WITH (FORCE)` fails for an unprivileged role while an autovacuum worker is connected.
    // A plain DROP stops that worker itself.
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
      [databaseName],
    );
    await client.query(`DROP DATABASE IF EXISTS ${client.escapeIdentifier(databaseName)}`);
  });
}

async function runOnServer(run: (client: pg.Client) => Promise<void>): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
    await run(client);
  } catch (error) {
    throw new StartupError(
      error instanceof pg.DatabaseError
        ? `PostgreSQL refused (${error.message}): run \`sudo -u postgres createuser --createdb "$USER"\`, or set DATABASE_URL.`
        : 'PostgreSQL is not reachable: install and start it, or set DATABASE_URL.',
    );
  } finally {
    await client.end();
  }
}
