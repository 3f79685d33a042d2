import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Banner } from '@/components/global/Banner';
import { useToast } from '@/components/global/Toast';
import { useOrderConfirmation } from '@/hooks/orders/confirmation';
import { useDiscardBatchMutation } from '@/hooks/orders/orders';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';
import type { OrderBatchDetail } from '@/services/api/generated';

import { listDrafts } from './orderText';

export function DraftActions({
  batch,
  onDiscarded,
}: {
  batch: OrderBatchDetail;
  onDiscarded: () => void;
}): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { confirmDrafts, isConfirming, errorMessage } = useOrderConfirmation();
  const discardMutation = useDiscardBatchMutation();
  const drafts = listDrafts(batch);

  async function discardDrafts(): Promise<void> {
    try {
      const { confirmed_at: confirmedAt } = await discardMutation.mutateAsync(batch.id);
      // An earlier confirmation whose response was lost has placed the orders. The screen then shows their status.
      if (confirmedAt) return;
      showToast({ message: t('review.discarded') });
      onDiscarded();
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
  }

  return (
    <View className="gap-1">
      {errorMessage && <Banner tone="error" message={errorMessage} className="mb-2" />}
      <Button
        icon="fingerprint"
        label={t('review.confirm', { count: drafts.length })}
        isLoading={isConfirming}
        disabled={!isOnline || batch.restriction !== null || discardMutation.isPending}
        onPress={() => void confirmDrafts(drafts)}
      />
      <Button
        variant="plain"
        label={t('common:actions.cancel')}
        isLoading={discardMutation.isPending}
        disabled={!isOnline || isConfirming}
        onPress={() => void discardDrafts()}
      />
    </View>
  );
}
