import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { MutationSheet } from '@/components/global/MutationSheet';
import { useCancelOrderMutation } from '@/hooks/orders/orders';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { OrderBatchDetail, OrderDetail } from '@/services/api/generated';

import { isOpenOrder } from './orderText';

/** Renders no button for an order that has finished. */
export function CancelOrderButton({ order, batch }: { order: OrderDetail; batch: OrderBatchDetail }): ReactElement {
  const { t } = useTranslation('orders');
  const isOnline = useIsOnline();
  const sheet = useDisclosure();
  const mutation = useCancelOrderMutation();
  const canCancel = isOpenOrder(order) && batch.account_id !== null;
  const messageKey = order.status === 'unknown' ? 'progress.cancel.unknownMessage' : 'progress.cancel.message';

  return (
    <>
      {canCancel && (
        <Button variant="outline" label={t('progress.cancel.action')} disabled={!isOnline} onPress={sheet.open} />
      )}
      <MutationSheet
        isOpen={sheet.isOpen && canCancel}
        onClose={sheet.close}
        title={t('progress.cancel.title')}
        message={t(messageKey, { broker: batch.broker_name })}
        confirmLabel={t('progress.cancel.confirm')}
        cancelLabel={t('progress.cancel.keep')}
        mutation={mutation}
        variables={order.id}
      />
    </>
  );
}
