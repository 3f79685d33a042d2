import { useRef, useState } from 'react';

import { focusManager } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/global/Toast';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getErrorCode, getErrorMessage, getErrorStatus } from '@/services/api/errors';
import { type OrderBatchDetail, type OrderDetail, confirmOrders } from '@/services/api/generated';

import { useBatchMutation } from './orders';

const SYNC_RETRY_DELAY_MS = 1000;
const SYNC_TIMEOUT_MS = 15_000;

interface OrderConfirmation {
  /** `drafts` are the ones on screen at the tap, even if newer ones arrive during authentication. */
  confirmDrafts: (drafts: OrderDetail[]) => Promise<void>;
  isConfirming: boolean;
  errorMessage?: string;
}

/**
 * Repeats the request while the server reads the account from its broker and `isReviewVisible` is true. TanStack
 * Query's `retry` is not used, because it pauses in the background and would confirm whenever the app is next opened.
 */
async function confirmAfterSync(orderIds: string[], isReviewVisible: () => boolean): Promise<OrderBatchDetail> {
  const deadline = Date.now() + SYNC_TIMEOUT_MS;
  while (true) {
    try {
      return (await confirmOrders({ body: { order_ids: orderIds } })).data;
    } catch (error) {
      if (getErrorCode(error) !== 'sync_in_progress') throw error;
      await new Promise((resolve) => setTimeout(resolve, SYNC_RETRY_DELAY_MS));
      if (Date.now() > deadline || !isReviewVisible()) throw error;
    }
  }
}

/** Confirms drafts only after the phone has authenticated its owner. */
export function useOrderConfirmation(): OrderConfirmation {
  const { t } = useTranslation('orders');
  const { deviceAuthentication } = useDeviceServices();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isReviewVisible = (): boolean => navigation.isFocused() && focusManager.isFocused();
  const mutation = useBatchMutation((orderIds: string[]) => confirmAfterSync(orderIds, isReviewVisible));
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // State updates arrive too late to stop a second tap in the same frame.
  const isLocked = useRef(false);

  function describeFailure(error: unknown): string {
    const status = getErrorStatus(error);
    return status === undefined || status >= 500 ? t('review.noResponse') : getErrorMessage(error);
  }

  /** Resolves to the message of a failure, or to undefined. */
  async function authenticateAndConfirm(drafts: OrderDetail[]): Promise<string | undefined> {
    const prompt = t('review.confirm', { count: drafts.length });
    const result = await deviceAuthentication.authenticate(prompt).catch(() => 'failed' as const);
    if (result === 'cancelled') return undefined;
    if (result !== 'success') return t(`review.authentication.${result}`);
    return mutation.mutateAsync(drafts.map(({ id }) => id)).then(() => undefined, describeFailure);
  }

  async function confirmDrafts(drafts: OrderDetail[]): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsConfirming(true);
    setErrorMessage(undefined);
    const failureMessage = await authenticateAndConfirm(drafts);
    // A user who has left the review would otherwise assume that the orders were placed.
    if (failureMessage && !navigation.isFocused()) showToast({ message: failureMessage });
    setErrorMessage(failureMessage);
    setIsConfirming(false);
    isLocked.current = false;
  }

  return { confirmDrafts, isConfirming, errorMessage };
}
