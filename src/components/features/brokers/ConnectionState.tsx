import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { QueryState } from '@/components/global/QueryState';
import { useConnectionQuery } from '@/hooks/brokers/connections';
import type { LinkedConnection } from '@/services/api/generated';

interface ConnectionStateProps {
  connectionId: string;
  children: (connection: LinkedConnection) => ReactNode;
}

/** Renders `children` with the connection, or its loading, error or removed state. */
export function ConnectionState({ connectionId, children }: ConnectionStateProps): ReactElement {
  const { t } = useTranslation('brokers');
  const query = useConnectionQuery(connectionId);
  const removedState = <EmptyState icon="link-variant-off" title={t('missing.title')} message={t('missing.message')} />;

  return (
    <QueryState query={query} skeleton={<SkeletonRows />} errorMessage={t('loadFailed')}>
      {(connection) => (connection ? children(connection) : removedState)}
    </QueryState>
  );
}
