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

export function createDatabaseIfMissing(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  return runOnServer(async (client) => {
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (existing.rowCount) return;
    const [name, template] = [databaseName, templateName].map(pg.escapeIdentifier);
    await client.query(`CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`);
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

/** The names of this role's databases to which no client is connected. */
export function listIdleDatabases(): Promise<string[]> {
  return runOnServer(async (client) => {
    const { rows } = await client.query<{ datname: string }>(`
      SELECT datname FROM pg_database WHERE pg_get_userbyid(datdba) = user
      EXCEPT SELECT datname FROM pg_stat_activity WHERE usename IS NOT NULL`);
    return rows.map((row) => row.datname);
  });
}

async function runOnServer<Result>(run: (client: pg.Client) => Promise<Result>): Promise<Result> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
    return await run(client);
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
