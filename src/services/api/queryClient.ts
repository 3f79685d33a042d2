import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { getErrorCode, getErrorStatus } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted: false` keeps a query out of the offline cache. */
    queryMeta: { isPersisted?: boolean };
  }
}

const STALE_TIME_MS = 30_000;
const GARBAGE_COLLECTION_TIME_MS = 24 * 60 * 60 * 1000;
const MAX_RETRY_COUNT = 2;

/** A timeout is not retried, because the user is offered a retry at that point. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isTransient = getErrorCode(error) === 'network_error' || (getErrorStatus(error) ?? 0) >= 500;
  return isTransient && failureCount < MAX_RETRY_COUNT;
}

interface QueryClientCallbacks {
  /** Called after the last retry. */
  onQueryError: (error: Error) => void;
  onMutationError: (error: Error) => void;
}

export function createQueryClient({ onQueryError, onMutationError }: QueryClientCallbacks): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => onQueryError(error) }),
    mutationCache: new MutationCache({ onError: (error) => onMutationError(error) }),
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: GARBAGE_COLLECTION_TIME_MS, retry: shouldRetryQuery },
      // By default a mutation made offline would be sent on reconnection, long after the user confirmed it.
      mutations: { networkMode: 'always' },
    },
  });
}
