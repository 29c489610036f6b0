import type { PersistedClient } from '@tanstack/react-query-persist-client';

/**
 * At most 30 MB in UTF-8, and 60 MB while it is being replaced. `plugins/with-storage-size.js`
 * gives AsyncStorage more than that, so the completion queue always has room.
 */
const MAX_CACHE_LENGTH = 10_000_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** JSON of `client`, without the least recently updated queries that exceed `MAX_CACHE_LENGTH`. */
export function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries
    .map(omitTransientField)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const storedClient = { ...client, clientState: { ...client.clientState, queries } };

  const json = JSON.stringify(storedClient);
  let excessLength = json.length - MAX_CACHE_LENGTH;
  if (excessLength <= 0) return json;

  while (excessLength > 0) excessLength -= JSON.stringify(queries.pop()).length;
  return JSON.stringify(storedClient);
}

function omitTransientField(query: PersistedQuery): PersistedQuery {
  const fieldName = query.meta?.transientField;
  if (!fieldName) return query;

  const data = { ...(query.state.data as object), [fieldName]: undefined };
  return { ...query, state: { ...query.state, data } };
}
