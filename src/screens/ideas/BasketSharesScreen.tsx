import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { BasketForm } from '@/components/features/ideas/BasketForm';
import { BasketIdentity } from '@/components/features/ideas/BasketIdentity';
import { BasketLoader } from '@/components/features/ideas/BasketLoader';
import { NoAccountScreen } from '@/components/features/ideas/NoAccountScreen';
import { toBasketValues } from '@/components/features/ideas/basketFormValues';
import { formatAccountName } from '@/components/features/ideas/basketText';
import type { ScreenProps } from '@/navigation/types';

export function BasketSharesScreen({ route }: ScreenProps<'BasketShares'>): ReactElement {
  const { t } = useTranslation('ideas');
  const title = t('shares.title');
  return (
    <BasketLoader basketId={route.params.basketId} variant="modal" title={title}>
      {(basket) =>
        basket.account ? (
          <BasketForm title={title} basket={basket} initialValues={toBasketValues(basket, basket.account.id)}>
            <BasketIdentity basket={basket} subtitle={formatAccountName(basket.account)} />
          </BasketForm>
        ) : (
          <NoAccountScreen title={title} basket={basket} />
        )
      }
    </BasketLoader>
  );
}
