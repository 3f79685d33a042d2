import { formatCurrency, formatShares } from '@/formatting/numbers';
import { i18n } from '@/i18n';
import type { OrderBatchSummary, OrderDetail, OrderStatusChange } from '@/services/api/generated';

type Trade = Pick<OrderDetail, 'side' | 'quantity' | 'symbol'>;

export type DisplayStatus = OrderDetail['status'] | 'partly_filled';

// A batch has the first of these statuses that any of its orders has.
const UNFINISHED_STATUSES = ['draft', 'unknown', 'confirmed'] as const;

export function getDisplayStatus({ status, filled_quantity }: OrderDetail | OrderStatusChange): DisplayStatus {
  return status === 'submitted' && Number(filled_quantity) > 0 ? 'partly_filled' : status;
}

export function hasFill(order: OrderDetail): boolean {
  return Number(order.filled_quantity) > 0;
}

export function isOpenOrder({ status }: OrderDetail): boolean {
  return status === 'confirmed' || status === 'submitted' || status === 'unknown';
}

export function getBatchStatus({ orders }: OrderBatchSummary): DisplayStatus {
  const statuses = new Set(orders.map(({ status }) => status));
  const unfinishedStatus = UNFINISHED_STATUSES.find((status) => statuses.has(status));
  if (unfinishedStatus) return unfinishedStatus;
  if (statuses.size === 1 && statuses.has('filled')) return 'filled';
  if (orders.some(hasFill)) return 'partly_filled';
  if (statuses.has('submitted')) return 'submitted';
  return statuses.has('rejected') ? 'rejected' : 'cancelled';
}

export function formatOrderTitle({ side, quantity, symbol }: Trade): string {
  return i18n.t(`orders:trade.${side}`, { shares: formatShares(quantity), symbol });
}

export function formatBatchTitle({ kind, basket_name, orders }: OrderBatchSummary): string {
  if (kind === 'manual') return orders.map(formatOrderTitle).join(', ');
  return i18n.t(`orders:batchTitles.${kind}`, { basket: basket_name ?? '' });
}

export function formatAccountLine({ broker_name, account_name, currency }: OrderBatchSummary): string {
  return i18n.t('orders:accountLine', { broker: broker_name, account: account_name, currency });
}

/** Formats `value` as the order's change in cash. */
export function formatCashChange({ side }: Trade, value: string, currency: string): string {
  return formatCurrency(side === 'buy' ? `-${value}` : value, currency, { signed: true });
}

/** Returns why the order was rejected or cancelled, or why its outcome is unknown. */
export function explainOutcome(order: OrderDetail, broker: string): string | undefined {
  const { status, status_reason: reason, rejection_reason: rejectionReason } = order;
  if (status === 'rejected') {
    return rejectionReason
      ? i18n.t('orders:progress.rejection', { broker, reason: rejectionReason })
      : i18n.t('orders:progress.rejectionWithoutReason', { broker });
  }
  if (status === 'unknown' && reason === 'connection_removed') return i18n.t('orders:progress.unfollowed', { broker });
  return reason ? i18n.t(`orders:progress.reasons.${reason}`, { broker }) : undefined;
}

export function listDrafts({ orders }: OrderBatchSummary): OrderDetail[] {
  return orders.filter(({ status }) => status === 'draft');
}
