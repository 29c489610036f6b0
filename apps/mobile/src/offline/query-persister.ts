import { hashKey } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { serializeCalls } from '../utils/serialize-calls';
import { readValues, removeValue, removeValues, writeValue } from './chunked-storage';
import {
  isQueryReadable,
  serializeQuery,
  splitLegacyCache,
  toDehydratedQuery,
  type DehydratedQuery,
  type StoredQuery,
} from './stored-query';

const KEY_PREFIX = 'plotling.query/';
const LEGACY_KEY = 'plotling.queries';

/**
 * At most 30 MB in UTF-8, and twice that while a value is being replaced.
 * `plugins/with-storage-size.js` gives AsyncStorage more, so the completion queue always has room.
 */
const MAX_CACHE_LENGTH = 10_000_000;

interface Entry {
  /** Compared by reference: a refetch that changes nothing keeps the same object. */
  data: unknown;
  /** 0 once evicted. */
  storedLength: number;
}

/** Stores each query as its own value, and writes only those whose data changed. */
export class QueryPersister implements Persister {
  private readonly entriesByHash = new Map<string, Entry>();
  private pendingQueries: DehydratedQuery[] | undefined;
  /** One at a time, so that a write in flight cannot outlast the removal at sign-out. */
  private readonly runExclusively = serializeCalls((operation: () => Promise<void>) => operation());

  async restoreClient(): Promise<PersistedClient> {
    const queries: DehydratedQuery[] = [];
    await migrateLegacyCache();

    for (const [key, json] of await readValues(KEY_PREFIX)) {
      const storedQuery = JSON.parse(json) as StoredQuery;
      if (!isQueryReadable(storedQuery)) {
        await removeValue(key);
        continue;
      }
      const query = toDehydratedQuery(storedQuery);
      this.recordEntry(query, json.length);
      queries.push(query);
    }
    return { buster: '', timestamp: Date.now(), clientState: { queries, mutations: [] } };
  }

  /** Called after every cache event. Of the calls that wait for a write, the latest one counts. */
  persistClient({ clientState }: PersistedClient): Promise<void> {
    this.pendingQueries = clientState.queries;
    return this.runExclusively(() => this.writePendingQueries()).catch(console.error);
  }

  removeClient(): Promise<void> {
    this.pendingQueries = undefined;
    return this.runExclusively(async () => {
      this.entriesByHash.clear();
      await removeValues(KEY_PREFIX);
      await removeValue(LEGACY_KEY);
    });
  }

  private async writePendingQueries(): Promise<void> {
    const queries = this.pendingQueries;
    this.pendingQueries = undefined;
    if (!queries) return;

    const currentHashes = new Set(queries.map((query) => query.queryHash));
    for (const queryHash of this.entriesByHash.keys()) {
      if (currentHashes.has(queryHash)) continue;
      await removeValue(KEY_PREFIX + queryHash);
      this.entriesByHash.delete(queryHash);
    }

    const changedQueries = queries.filter(
      ({ queryHash, state }) => this.entriesByHash.get(queryHash)?.data !== state.data,
    );
    for (const query of changedQueries) {
      const json = serializeQuery(query);
      await writeValue(KEY_PREFIX + query.queryHash, json);
      this.recordEntry(query, json.length);
    }
    if (changedQueries.length > 0) await this.evictExcess(queries);
  }

  /** Removes the least recently updated queries that exceed `MAX_CACHE_LENGTH`. */
  private async evictExcess(queries: DehydratedQuery[]): Promise<void> {
    const newestFirst = [...queries].sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
    let totalLength = 0;
    for (const { queryHash } of newestFirst) {
      const entry = this.entriesByHash.get(queryHash);
      if (!entry?.storedLength) continue;
      totalLength += entry.storedLength;
      if (totalLength <= MAX_CACHE_LENGTH) continue;
      await removeValue(KEY_PREFIX + queryHash);
      entry.storedLength = 0;
    }
  }

  private recordEntry({ queryHash, state }: DehydratedQuery, storedLength: number): void {
    this.entriesByHash.set(queryHash, { data: state.data, storedLength });
  }
}

/** The old value is removed last, so an interrupted migration is repeated. */
async function migrateLegacyCache(): Promise<void> {
  const json = (await readValues(LEGACY_KEY)).get(LEGACY_KEY);
  if (!json) return;
  for (const query of splitLegacyCache(json).filter(isQueryReadable)) {
    await writeValue(KEY_PREFIX + hashKey(query.queryKey), JSON.stringify(query));
  }
  await removeValue(LEGACY_KEY);
}
