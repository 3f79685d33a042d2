import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { BROKER_REQUEST_TIMEOUT_MS } from '@/services/api/client';
import { getErrorStatus } from '@/services/api/errors';
import {
  type ConnectionDependents,
  type LinkedConnection,
  getConnectionDependentsOptions,
  listConnectionsOptions,
  removeConnection,
} from '@/services/api/generated';

export function useConnectionsQuery(): UseQueryResult<LinkedConnection[]> {
  return useQuery({ ...listConnectionsOptions(), select: ({ results }) => results });
}

/** The data is null if the connection does not exist. */
export function useConnectionQuery(connectionId: string): UseQueryResult<LinkedConnection | null> {
  return useQuery({
    ...listConnectionsOptions(),
    select: ({ results }) => results.find(({ id }) => id === connectionId) ?? null,
  });
}

/** Never cached, because the user confirms a removal against this list. */
export function useConnectionDependentsQuery(connectionId: string): UseQueryResult<ConnectionDependents> {
  return useQuery({
    ...getConnectionDependentsOptions({ path: { connection_id: connectionId } }),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useRemoveConnectionMutation(connectionId: string): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      try {
        await removeConnection({ path: { connection_id: connectionId }, timeout: BROKER_REQUEST_TIMEOUT_MS });
      } catch (error) {
        // 404 means that an earlier request has removed the connection.
        if (getErrorStatus(error) !== 404) throw error;
      }
    },
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
