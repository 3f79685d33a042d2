import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/base/IconTile';
import { Note } from '@/components/base/Note';
import { Section } from '@/components/base/Section';
import { Text } from '@/components/base/Text';
import { Banner } from '@/components/global/Banner';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { Sheet } from '@/components/global/Sheet';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { OrderBatchDetail, OrderDetail } from '@/services/api/generated';

import { CancelOrderButton } from './CancelOrderButton';
import { MarketClosedBanner } from './MarketClosedBanner';
import { OrderHistory } from './OrderHistory';
import { OrderStatusRow } from './OrderStatusRow';
import { RestrictionBanner } from './RestrictionBanner';
import {
  type DisplayStatus,
  formatAccountLine,
  formatBatchTitle,
  getBatchStatus,
  hasFill,
  isOpenOrder,
} from './orderText';
import { STATUS_STYLES } from './statusStyles';

function OrderDetails({ order, batch }: { order: OrderDetail; batch: OrderBatchDetail }): ReactElement {
  return (
    <>
      <Section>
        <OrderStatusRow order={order} batch={batch} />
      </Section>
      <OrderHistory order={order} />
      <CancelOrderButton key={order.id} order={order} batch={batch} />
    </>
  );
}

function OrderList({ batch }: { batch: OrderBatchDetail }): ReactElement {
  const { t } = useTranslation('orders');
  const sheet = useDisclosure();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedOrder = batch.orders.find(({ id }) => id === selectedId);

  function openOrder(orderId: string): void {
    setSelectedId(orderId);
    sheet.open();
  }

  return (
    <>
      <Section title={formatBatchTitle(batch)}>
        {batch.orders.map((order) => (
          <OrderStatusRow key={order.id} order={order} batch={batch} onPress={() => openOrder(order.id)} />
        ))}
      </Section>
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('progress.title')}>
        {selectedOrder && <OrderDetails order={selectedOrder} batch={batch} />}
      </Sheet>
    </>
  );
}

function SecondStepNotice({ isWaiting }: { isWaiting: boolean }): ReactElement {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  if (isWaiting) return <Note icon="debug-step-over">{t('review.secondStepNote')}</Note>;
  const action = { label: t('review.openOrders'), onPress: () => navigation.popTo('Orders') };
  return <Banner icon="debug-step-over" message={t('progress.secondStep')} action={action} />;
}

function StatusHeadline({
  batch,
  status,
}: {
  batch: OrderBatchDetail;
  status: Exclude<DisplayStatus, 'draft'>;
}): ReactElement {
  const { t } = useTranslation('orders');
  const { icon, tint } = STATUS_STYLES[status];
  const headline = t(`progress.headlines.${status}`, { count: batch.orders.length });
  useAnnouncement(headline);
  return (
    <View className="items-center gap-1 px-1 pb-2 pt-4">
      <IconTile size="large" icon={icon} tint={tint} className="mb-2" />
      <Text variant="heading" role="heading" className="text-center">
        {headline}
      </Text>
      <Text tone="secondary" className="text-center">
        {formatAccountLine(batch)}
      </Text>
    </View>
  );
}

/** The live status of a batch that has no drafts left. `isStale` means that the latest poll failed. */
export function BatchProgress({ batch, isStale }: { batch: OrderBatchDetail; isStale: boolean }): ReactElement | null {
  const { t } = useTranslation('orders');
  const { orders } = batch;
  const [firstOrder] = orders;
  const status = getBatchStatus(batch);
  const hasOpenOrder = orders.some(isOpenOrder);
  const hasBlockedOrder = orders.some((order) => order.status_reason === 'trading_unavailable');
  const hasActiveSell = orders.some((order) => order.side === 'sell' && (isOpenOrder(order) || hasFill(order)));
  if (status === 'draft' || !firstOrder) return null;

  return (
    <>
      <StatusHeadline batch={batch} status={status} />
      {hasOpenOrder && batch.account_id !== null && (
        <>
          <OfflineBanner message={t('progress.offline')} />
          {isStale && <Banner tone="warning" message={t('progress.stale')} />}
          {status !== 'unknown' && <MarketClosedBanner batch={batch} />}
        </>
      )}
      {(hasOpenOrder || hasBlockedOrder) && batch.account_id !== null && (
        <RestrictionBanner
          restriction={batch.restriction}
          connectionId={batch.connection_id}
          brokerName={batch.broker_name}
        />
      )}
      {orders.length === 1 ? <OrderDetails order={firstOrder} batch={batch} /> : <OrderList batch={batch} />}
      {batch.has_second_step && hasActiveSell && <SecondStepNotice isWaiting={batch.is_in_progress} />}
      {orders.some(hasFill) && !batch.is_in_progress && batch.account_id !== null && (
        <Note icon="check-circle">{t('progress.holdingsUpdated')}</Note>
      )}
    </>
  );
}
