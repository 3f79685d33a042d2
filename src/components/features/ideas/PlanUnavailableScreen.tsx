import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { Screen } from '@/components/global/Screen';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Replaces the plan's form where no account that the basket can use has a broker that takes orders. */
export function PlanUnavailableScreen({ basketId, broker }: { basketId: string; broker: string }): ReactElement {
  const { t } = useTranslation('ideas');
  const navigation = useAppNavigation();
  return (
    <Screen variant="modal" title={t('plan.title')}>
      <EmptyState
        icon="repeat-off"
        title={t('account.readOnlyTitle', { broker })}
        message={t('plan.readOnly')}
        action={{ label: t('basket.invest'), onPress: () => navigation.replace('Invest', { basketId }) }}
      />
    </Screen>
  );
}
