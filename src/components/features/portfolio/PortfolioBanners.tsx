import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { ReauthBanners } from '@/components/features/brokers/ReauthBanners';
import { Banner } from '@/components/global/Banner';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { formatAsOf } from '@/formatting/dates';
import type { Portfolio } from '@/services/api/generated';

import { getNoticeText } from './labels';

export function PortfolioBanners({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { t } = useTranslation('portfolio');
  return (
    <>
      {portfolio.as_of !== null && <OfflineBanner message={t('offline', { time: formatAsOf(portfolio.as_of) })} />}
      <ReauthBanners />
      {portfolio.notices.map((notice) => (
        <Banner
          key={notice.kind}
          tone={notice.kind === 'stale_price' ? 'info' : 'warning'}
          message={getNoticeText(notice)}
        />
      ))}
    </>
  );
}
