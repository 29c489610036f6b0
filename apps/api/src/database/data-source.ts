import pg from 'pg';
import { DataSource } from 'typeorm';
import { StartupError } from '../settings';
import { entities } from './entities';
import { migrations } from './migrations';
import { runWithStartupLock } from './startup-lock.queries';

/** A new connection plans every statement again, so pg's default of 10 s slows each burst. */
const IDLE_CONNECTION_TIMEOUT_MS = 180_000;

// By default pg turns a `date` into a Date at the process's local midnight.
pg.types.setTypeParser(pg.types.builtins.DATE, (date) => date);

export function createDataSource(databaseUrl: string): DataSource {
  return new DataSource({
    type: 'postgres',
    driver: pg,
    url: databaseUrl,
    entities,
    migrations,
    synchronize: false,
    installExtensions: false,
    connectTimeoutMS: 10_000,
    extra: { idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS },
  });
}

/** Connects and applies pending migrations. */
export async function connectDatabase(databaseUrl: string): Promise<DataSource> {
  const dataSource = createDataSource(databaseUrl);
  try {
    await dataSource.initialize();
  } catch (cause) {
    throw new StartupError(`Cannot connect to PostgreSQL at DATABASE_URL: ${String(cause)}`);
  }
  await runWithStartupLock(dataSource, () => dataSource.runMigrations({ transaction: 'each' }));
  return dataSource;
}
