import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { Banner } from '@/components/global/Banner';
import { MutationSheet } from '@/components/global/MutationSheet';
import { useDiscardSecondStepMutation, useDraftRebalanceMutation } from '@/hooks/ideas/proposals';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getErrorMessage } from '@/services/api/errors';
import type { RebalanceProposal } from '@/services/api/generated';

import { CopyTradesButton } from './TradeList';

export function RebalanceActions({
  basketId,
  proposal,
}: {
  basketId: string;
  proposal: RebalanceProposal;
}): ReactElement {
  const { t } = useTranslation('ideas');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const drafting = useDraftRebalanceMutation(basketId);
  const discarding = useDiscardSecondStepMutation(basketId);
  const confirmation = useDisclosure();
  const draftOrders = (): void =>
    drafting.mutate(undefined, { onSuccess: ({ id }) => navigation.replace('OrderReview', { batchId: id }) });

  return (
    <>
      {drafting.isError && <Banner tone="error" message={getErrorMessage(drafting.error)} />}
      {proposal.restriction ? (
        <CopyTradesButton trades={[...proposal.trades, ...proposal.second_step_trades]} />
      ) : (
        <Button
          label={t('trades.review', { count: proposal.trades.length })}
          disabled={!isOnline}
          isLoading={drafting.isPending}
          onPress={draftOrders}
        />
      )}
      {proposal.state === 'second_step' && (
        <Button variant="plain" label={t('rebalance.skip')} disabled={!isOnline} onPress={confirmation.open} />
      )}
      <MutationSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t('rebalance.skipTitle')}
        message={t('rebalance.skipMessage')}
        confirmLabel={t('rebalance.skipConfirm')}
        mutation={discarding}
      />
    </>
  );
}
