import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
// Android cannot read an AsyncStorage value above 2 MB.
const MAX_SERIALIZED_LENGTH = 1_500_000;

type StoredQuery = DehydratedState['queries'][number];

function shouldDehydrateQuery({ state, meta }: Query): boolean {
  return state.data !== undefined && meta?.isPersisted !== false;
}

/** The error of a failed refetch holds the request, and so the access token. */
function removeError(query: StoredQuery): StoredQuery {
  return { ...query, state: { ...query.state, status: 'success', error: null, fetchFailureReason: null } };
}

/** Serializes the most recently updated queries that fit in MAX_SERIALIZED_LENGTH. */
export function serializeCache(cache: PersistedClient): string {
  const candidates = cache.clientState.queries
    .map(removeError)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: StoredQuery[] = [];
  let remainingLength = MAX_SERIALIZED_LENGTH;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    queries.push(query);
    remainingLength -= length;
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/** Persists the query cache of one session. */
export class OfflineCache {
  private readonly persister = createAsyncStoragePersister({ storage: AsyncStorage, serialize: serializeCache });
  private unsubscribe?: () => void;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly appVersion: string,
  ) {}

  /** Restores what the same session and app version stored, discards anything else, and starts saving. */
  async open(sessionId: string): Promise<void> {
    const options = {
      queryClient: this.queryClient,
      persister: this.persister,
      buster: `${this.appVersion}:${sessionId}`,
    };
    // The library deletes an unreadable cache before it rejects, and the app then starts without one.
    await persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS }).catch(() => {});
    this.unsubscribe = persistQueryClientSubscribe({ ...options, dehydrateOptions: { shouldDehydrateQuery } });
  }

  /** Stops saving, and keeps what is stored. */
  close(): void {
    this.unsubscribe?.();
  }

  async clear(): Promise<void> {
    // Cleared while still subscribed, so that a throttled write that is pending stores an empty cache.
    this.queryClient.clear();
    this.close();
    await this.persister.removeClient();
  }
}
