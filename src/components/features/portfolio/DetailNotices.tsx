import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Note } from '@/components/base/Note';
import { ReauthBanners } from '@/components/features/brokers/ReauthBanners';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { formatAsOf } from '@/formatting/dates';
import { useSelectedAccount } from '@/hooks/portfolio/portfolio';

interface DetailNoticesProps {
  accountId: string | undefined;
  /** The query's `dataUpdatedAt`, which is 0 until it has data. */
  updatedAt: number;
}

/** Says when a detail screen shows cached figures, those of a broker that needs a login, or those of one account. */
export function DetailNotices({ accountId, updatedAt }: DetailNoticesProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const account = useSelectedAccount(accountId);
  return (
    <>
      {updatedAt > 0 && (
        <OfflineBanner message={t('offlineDetail', { time: formatAsOf(new Date(updatedAt).toISOString()) })} />
      )}
      <ReauthBanners />
      {account && <Note icon="filter-variant">{t('summary.accountOnly', { name: account.name })}</Note>}
    </>
  );
}
