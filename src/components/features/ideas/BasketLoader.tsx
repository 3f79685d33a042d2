import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { Screen } from '@/components/global/Screen';
import { useBasketQuery } from '@/hooks/ideas/baskets';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getErrorStatus } from '@/services/api/errors';
import type { BasketDetail } from '@/services/api/generated';

import { PendingScreen } from './PendingScreen';

interface BasketLoaderProps {
  basketId: string;
  title: string;
  variant?: 'stack' | 'modal';
  skeleton?: ReactNode;
  children: (basket: BasketDetail, updatedAt: number) => ReactElement;
}

/** Renders the screen that `children` returns once the basket has loaded, and a screen for the query's state until then. */
export function BasketLoader({ basketId, skeleton, children, ...screenProps }: BasketLoaderProps): ReactElement {
  const { t } = useTranslation('ideas');
  const navigation = useAppNavigation();
  const query = useBasketQuery(basketId);

  if (getErrorStatus(query.error) === 404) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="basket-off"
          title={t('basket.missingTitle')}
          message={t('basket.missing')}
          action={{ label: t('basket.seeIdeas'), onPress: () => navigation.popTo('Tabs', { screen: 'Ideas' }) }}
        />
      </Screen>
    );
  }
  if (query.data) return children(query.data, query.dataUpdatedAt);
  return <PendingScreen {...screenProps} query={query} skeleton={skeleton} />;
}
