import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Banner } from './Banner';

/** Says what being offline means on this screen, and renders nothing while online. */
export function OfflineBanner(props: { message: string; className?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Banner tone="warning" icon="cloud-off-outline" title={t('states.offlineTitle')} {...props} />;
}
