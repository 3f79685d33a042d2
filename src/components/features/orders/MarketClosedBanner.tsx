import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/global/Banner';
import { formatTime, formatWeekday } from '@/formatting/dates';
import type { OrderBatchDetail } from '@/services/api/generated';

export function MarketClosedBanner({ batch }: { batch: OrderBatchDetail }): ReactElement | null {
  const { t } = useTranslation('orders');
  if (batch.is_market_open) return null;
  const openAt = batch.next_open_at;
  const message = openAt
    ? t('review.marketClosed.messageWithTime', { day: formatWeekday(openAt), time: formatTime(openAt) })
    : t('review.marketClosed.message');
  return <Banner icon="weather-night" title={t('review.marketClosed.title')} message={message} />;
}
