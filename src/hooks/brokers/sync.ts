import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SLOW_REQUEST_TIMEOUT_MS } from '@/components/global/SlowRequestBanner';
import { useToast } from '@/components/global/Toast';
import { BROKER_REQUEST_TIMEOUT_MS } from '@/services/api/client';
import { getErrorMessage } from '@/services/api/errors';
import { syncConnections } from '@/services/api/generated';

/**
 * Returns a pull-to-refresh handler that reads every broker and then reloads the app's data.
 * It resolves after SLOW_REQUEST_TIMEOUT_MS at the latest, while the sync continues.
 */
export function useSyncConnections(): () => Promise<void> {
  const { t } = useTranslation('brokers');
  const showToast = useToast();
  const queryClient = useQueryClient();
  const sync = useMutation({
    mutationFn: () => syncConnections({ timeout: BROKER_REQUEST_TIMEOUT_MS }),
    onError: (error) => showToast({ message: getErrorMessage(error) }),
    onSettled: () => queryClient.invalidateQueries(),
  });

  return async () => {
    const isComplete = !sync.isPending && (await isSettledWithin(sync.mutateAsync(), SLOW_REQUEST_TIMEOUT_MS));
    if (!isComplete) showToast({ message: t('slowSync') });
  };
}

function isSettledWithin(promise: Promise<unknown>, timeoutMs: number): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), timeoutMs);
    void Promise.allSettled([promise]).then(() => {
      clearTimeout(timer);
      resolve(true);
    });
  });
}
