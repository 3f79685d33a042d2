import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { BasketLoader } from '@/components/features/ideas/BasketLoader';
import { NoAccountScreen } from '@/components/features/ideas/NoAccountScreen';
import { PlanForm } from '@/components/features/ideas/PlanForm';
import type { ScreenProps } from '@/navigation/types';

export function RecurringSetupScreen({ route }: ScreenProps<'RecurringSetup'>): ReactElement {
  const { t } = useTranslation('ideas');
  const title = t('plan.title');
  return (
    <BasketLoader basketId={route.params.basketId} variant="modal" title={title}>
      {(basket) =>
        basket.account ? (
          <PlanForm basket={basket} basketAccount={basket.account} />
        ) : (
          <NoAccountScreen title={title} basket={basket} />
        )
      }
    </BasketLoader>
  );
}
