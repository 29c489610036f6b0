import { hashKey, type DehydratedState } from '@tanstack/react-query';
import type { AppQueryKey, QueryRoot } from '../types/query-keys';

/** Increment when a stored reply changes shape. */
export const CACHE_VERSION = 4;
/** Release 0.2.0. */
const OLDEST_READABLE_VERSION = 3;

/** Kept across an upgrade, which may start offline. Their screens must accept the older replies. */
const UPGRADED_ROOTS: QueryRoot[] = ['agenda', 'gardens', 'home', 'plantPhotos', 'plants', 'user'];

export type DehydratedQuery = DehydratedState['queries'][number];

export interface StoredQuery {
  version: number;
  queryKey: AppQueryKey;
  data: unknown;
  dataUpdatedAt: number;
}

export function serializeQuery({ queryKey, state, meta }: DehydratedQuery): string {
  const data = meta?.transientField ? omitField(state.data, meta.transientField) : state.data;
  const { dataUpdatedAt } = state;
  return JSON.stringify({
    version: CACHE_VERSION,
    queryKey,
    data,
    dataUpdatedAt,
  } satisfies StoredQuery);
}

/** Release 0.2.0 stored all queries as one value, and a plant's photos under `plants`. */
export function splitLegacyCache(json: string): StoredQuery[] {
  const cache = JSON.parse(json) as { buster: string; clientState: DehydratedState };
  return cache.clientState.queries.map(({ queryKey, state: { data, dataUpdatedAt } }) => ({
    version: Number(cache.buster),
    queryKey:
      queryKey[0] === 'plants' && queryKey[1] === 'photos'
        ? ['plantPhotos', queryKey[2]]
        : queryKey,
    data,
    dataUpdatedAt,
  }));
}

export function isQueryReadable({ version, queryKey: [root] }: StoredQuery): boolean {
  const isUpgradable = version >= OLDEST_READABLE_VERSION && UPGRADED_ROOTS.includes(root);
  return version === CACHE_VERSION || isUpgradable;
}

export function toDehydratedQuery({
  version,
  queryKey,
  data,
  dataUpdatedAt,
}: StoredQuery): DehydratedQuery {
  return {
    queryKey,
    queryHash: hashKey(queryKey),
    dehydratedAt: dataUpdatedAt,
    state: {
      // Without its token, a synced list is fetched whole, which replaces the items of an older shape.
      data: version === CACHE_VERSION ? data : omitField(data, 'syncToken'),
      dataUpdatedAt,
      dataUpdateCount: 1,
      // Invalidations are not stored, so every restored query counts as stale.
      isInvalidated: true,
      status: 'success',
      fetchStatus: 'idle',
      fetchMeta: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      error: null,
      errorUpdateCount: 0,
      errorUpdatedAt: 0,
    },
  };
}

function omitField(data: unknown, fieldName: string): unknown {
  const hasField = typeof data === 'object' && data !== null && fieldName in data;
  return hasField ? { ...data, [fieldName]: undefined } : data;
}
