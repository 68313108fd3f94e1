import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import type { Runtime } from '../../services/runtime';

/** As the `meta` of a query, saves its data for offline reading. The data must be plain JSON. */
export const PERSISTED_QUERY_META = { isPersisted: true };

/** Changing it discards the saved cache; do so when the shape of persisted query data changes. */
const CACHE_FORMAT_VERSION = '1';
const MAX_CACHE_LENGTH = 600_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/**
 * Returns a serialiser that keeps the most recently fetched queries that fit in `MAX_CACHE_LENGTH`
 * characters. It reuses the text of each query whose data has not been fetched again.
 */
function createSerializer(): (client: PersistedClient) => string {
  const queryTexts = new Map<string, { dataUpdatedAt: number; text: string }>();

  function serializeQuery(query: PersistedQuery): string {
    const { dataUpdatedAt } = query.state;
    const cachedText = queryTexts.get(query.queryHash);
    if (cachedText?.dataUpdatedAt === dataUpdatedAt) return cachedText.text;
    // A failed refetch keeps the earlier data; its error is not worth restoring.
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    const text = JSON.stringify({ ...query, state });
    queryTexts.set(query.queryHash, { dataUpdatedAt, text });
    return text;
  }

  return ({ timestamp, buster, clientState }) => {
    const newestFirst = [...clientState.queries].sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
    const texts: string[] = [];
    let totalLength = 0;
    for (const query of newestFirst) {
      const text = serializeQuery(query);
      totalLength += text.length;
      if (totalLength > MAX_CACHE_LENGTH) break;
      texts.push(text);
    }
    return `{"timestamp":${timestamp},"buster":"${buster}","clientState":{"mutations":[],"queries":[${texts.join(',')}]}}`;
  };
}

/** Restores the saved queries, then saves each change. Resolves when the restore has finished. */
export function persistQueryCache({ queryClient, services }: Runtime): Promise<void> {
  const { cacheStorage } = services;
  const persister = createAsyncStoragePersister({
    key: 'query-cache',
    serialize: createSerializer(),
    storage: {
      getItem: (key) => cacheStorage.getString(key),
      setItem: (key, value) => cacheStorage.set(key, value),
      removeItem: (key) => cacheStorage.remove(key),
    },
  });
  const [, restorePromise] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  });
  // The library deletes an unreadable cache before it rejects, which is all that is needed.
  return restorePromise.catch(() => undefined);
}
