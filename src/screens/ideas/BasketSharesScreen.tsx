import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { BasketAccountLoader } from '@/components/features/ideas/BasketAccountLoader';
import { BasketForm } from '@/components/features/ideas/BasketForm';
import { BasketIdentity } from '@/components/features/ideas/BasketIdentity';
import { toBasketValues } from '@/components/features/ideas/basketFormValues';
import { formatAccountName } from '@/components/features/ideas/basketText';
import type { ScreenProps } from '@/navigation/types';

export function BasketSharesScreen({ route }: ScreenProps<'BasketShares'>): ReactElement {
  const { t } = useTranslation('ideas');
  const title = t('shares.title');
  return (
    <BasketAccountLoader basketId={route.params.basketId} title={title}>
      {(basket, account) => (
        <BasketForm title={title} basket={basket} initialValues={toBasketValues(basket, account.id)}>
          <BasketIdentity basket={basket} subtitle={formatAccountName(account)} />
        </BasketForm>
      )}
    </BasketAccountLoader>
  );
}
