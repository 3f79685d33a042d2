import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Note } from '@/components/base/Note';
import { SkeletonCard } from '@/components/base/SkeletonCard';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { useSelectedAccount } from '@/hooks/portfolio/portfolio';

export function DetailSkeleton(): ReactElement {
  return (
    <>
      <SkeletonCard height={160} />
      <SkeletonRows count={4} />
    </>
  );
}

/** Says when a detail screen shows cached figures, or those of one account. */
export function DetailNotices({ accountId }: { accountId: string | undefined }): ReactNode {
  const { t } = useTranslation('portfolio');
  const account = useSelectedAccount(accountId);
  return (
    <>
      <OfflineBanner message={t('offlineDetail')} />
      {account && <Note icon="filter-variant">{t('summary.accountOnly', { name: account.name })}</Note>}
    </>
  );
}
