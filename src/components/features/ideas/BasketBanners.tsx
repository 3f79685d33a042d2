import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/global/Banner';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { formatAsOf, formatShortDate } from '@/formatting/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { BasketDetail } from '@/services/api/generated';

import { TradingBanner } from './TradingBanner';

export function BasketBanners({ basket, updatedAt }: { basket: BasketDetail; updatedAt: number }): ReactElement {
  const { t } = useTranslation('ideas');
  const navigation = useAppNavigation();
  const lastRun = basket.plan?.status === 'active' ? basket.plan.recent_runs[0] : undefined;

  return (
    <>
      <OfflineBanner message={t('basket.offline', { time: formatAsOf(new Date(updatedAt).toISOString()) })} />
      {basket.account?.connection_status === 'needs_reauth' && <TradingBanner account={basket.account} />}
      {!basket.account && <Banner icon="bank" title={t('account.missingTitle')} message={t('account.missing')} />}
      {basket.has_holdings && basket.value === null && <Banner tone="warning" message={t('basket.unknownValue')} />}
      {basket.pending_batches.map(({ id, kind, is_draft: isDraft }) => (
        <Banner
          key={id}
          icon={isDraft ? 'clipboard-text' : 'progress-clock'}
          message={t(isDraft ? `basket.drafts.${kind}` : 'basket.openOrders')}
          action={{
            label: t(isDraft ? 'basket.reviewOrders' : 'basket.seeOrders'),
            onPress: () => navigation.navigate('OrderReview', { batchId: id }),
          }}
        />
      ))}
      {lastRun?.skip_reason && (
        <Banner
          tone="warning"
          title={t('basket.skippedRun', { date: formatShortDate(lastRun.due_date) })}
          message={t(`plan.skipReasons.${lastRun.skip_reason}`)}
        />
      )}
    </>
  );
}
