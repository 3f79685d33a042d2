import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { BROKER_REQUEST_TIMEOUT_MS } from '@/services/api/client';
import {
  type Broker,
  type HostedLogin,
  type LinkedConnection,
  type StartBrokerLoginRequest,
  completeBrokerLogin,
  listBrokersOptions,
  startBrokerLogin,
} from '@/services/api/generated';
import { invalidateOperations } from '@/services/api/invalidation';

export function useBrokersQuery(): UseQueryResult<Broker[]> {
  return useQuery({ ...listBrokersOptions(), select: ({ results }) => results });
}

export function useBrokerName(brokerId: string | undefined): string {
  const { t } = useTranslation('brokers');
  return useBrokersQuery().data?.find(({ id }) => id === brokerId)?.name ?? t('login.fallbackName');
}

export function useStartBrokerLoginMutation(): UseMutationResult<HostedLogin, Error, StartBrokerLoginRequest> {
  return useMutation({ mutationFn: async (body) => (await startBrokerLogin({ body })).data });
}

export function useCompleteBrokerLoginMutation(): UseMutationResult<LinkedConnection, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(callbackUrl: string) {
      const body = { callback_url: callbackUrl };
      return (await completeBrokerLogin({ body, timeout: BROKER_REQUEST_TIMEOUT_MS })).data;
    },
    // Also after an error, because a request that timed out may have created the connection.
    async onSettled() {
      void queryClient.invalidateQueries();
      await invalidateOperations(queryClient, ['listConnections']);
    },
  });
}
