import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { Screen } from '@/components/global/Screen';
import type { BasketDetail } from '@/services/api/generated';

import { BasketActions } from './BasketActions';

/** Stands in for a form whose basket has lost its account. */
export function NoAccountScreen({ title, basket }: { title: string; basket: BasketDetail }): ReactElement {
  const { t } = useTranslation('ideas');
  return (
    <Screen variant="modal" title={title} footer={<BasketActions basket={basket} />}>
      <EmptyState icon="bank-off" title={t('account.missingTitle')} message={t('account.missing')} />
    </Screen>
  );
}
