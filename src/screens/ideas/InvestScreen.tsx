import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { BasketLoader } from '@/components/features/ideas/BasketLoader';
import { InvestForm } from '@/components/features/ideas/InvestForm';
import { NoAccountScreen } from '@/components/features/ideas/NoAccountScreen';
import type { ScreenProps } from '@/navigation/types';

export function InvestScreen({ route }: ScreenProps<'Invest'>): ReactElement {
  const { t } = useTranslation('ideas');
  const title = t('invest.title');
  return (
    <BasketLoader basketId={route.params.basketId} variant="modal" title={title}>
      {(basket) =>
        basket.account ? (
          <InvestForm basket={basket} account={basket.account} />
        ) : (
          <NoAccountScreen title={title} basket={basket} />
        )
      }
    </BasketLoader>
  );
}
