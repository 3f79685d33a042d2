import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { Screen } from '@/components/global/Screen';
import type { BasketDetail, LinkedAccount } from '@/services/api/generated';

import { BasketActions } from './BasketActions';
import { BasketLoader } from './BasketLoader';

interface BasketAccountLoaderProps {
  basketId: string;
  title: string;
  children: (basket: BasketDetail, account: LinkedAccount) => ReactElement;
}

/** A `BasketLoader` for a modal form that needs the basket's account. Without one, it asks for an account. */
export function BasketAccountLoader({ basketId, title, children }: BasketAccountLoaderProps): ReactElement {
  const { t } = useTranslation('ideas');
  return (
    <BasketLoader basketId={basketId} variant="modal" title={title}>
      {(basket) =>
        basket.account ? (
          children(basket, basket.account)
        ) : (
          <Screen variant="modal" title={title} footer={<BasketActions basket={basket} />}>
            <EmptyState icon="bank-off" title={t('account.missingTitle')} message={t('account.missing')} />
          </Screen>
        )
      }
    </BasketLoader>
  );
}
