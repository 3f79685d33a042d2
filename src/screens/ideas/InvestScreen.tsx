import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { BasketAccountLoader } from '@/components/features/ideas/BasketAccountLoader';
import { InvestForm } from '@/components/features/ideas/InvestForm';
import type { ScreenProps } from '@/navigation/types';

export function InvestScreen({ route }: ScreenProps<'Invest'>): ReactElement {
  const { t } = useTranslation('ideas');
  return (
    <BasketAccountLoader basketId={route.params.basketId} title={t('invest.title')}>
      {(basket, account) => <InvestForm basket={basket} account={account} />}
    </BasketAccountLoader>
  );
}
