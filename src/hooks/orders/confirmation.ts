import { useRef, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/hooks/useDeviceServices';
import { getErrorMessage, getErrorStatus } from '@/services/api/errors';
import type { OrderDetail } from '@/services/api/generated';

import { useConfirmOrdersMutation } from './orders';

/** Confirms drafts only after the phone has authenticated its owner. */
export function useOrderConfirmation() {
  const { t } = useTranslation('orders');
  const { deviceAuthentication } = useDeviceServices();
  const mutation = useConfirmOrdersMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // State updates arrive too late to stop a second tap in the same frame.
  const isLocked = useRef(false);

  const describeFailure = (error: unknown) => {
    const status = getErrorStatus(error);
    return status === undefined || status >= 500 ? t('review.noResponse') : getErrorMessage(error);
  };

  const authenticateAndConfirm = async (drafts: OrderDetail[]) => {
    const prompt = t('review.confirm', { count: drafts.length });
    const result = await deviceAuthentication.authenticate(prompt).catch(() => 'failed' as const);
    if (result === 'cancelled') return undefined;
    if (result !== 'success') return t(`review.authentication.${result}`);
    return mutation
      .mutateAsync({ body: { order_ids: drafts.map(({ id }) => id) } })
      .then(() => undefined, describeFailure);
  };

  /** `drafts` are the ones on screen at the tap, even if newer ones arrive during authentication. */
  const confirmDrafts = async (drafts: OrderDetail[]) => {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsConfirming(true);
    setErrorMessage(undefined);
    setErrorMessage(await authenticateAndConfirm(drafts));
    setIsConfirming(false);
    isLocked.current = false;
  };

  return { confirmDrafts, isConfirming, errorMessage };
}
