import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { Skeleton } from '@/components/base/Skeleton';
import { SkeletonCard } from '@/components/base/SkeletonCard';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import type { Period } from '@/components/charts/PeriodSelector';
import { BasketActions } from '@/components/features/ideas/BasketActions';
import { BasketBanners } from '@/components/features/ideas/BasketBanners';
import { BasketChartCard } from '@/components/features/ideas/BasketChartCard';
import { BasketHeadline } from '@/components/features/ideas/BasketHeadline';
import { BasketLoader } from '@/components/features/ideas/BasketLoader';
import { BasketMenu } from '@/components/features/ideas/BasketMenu';
import { WeightsCard } from '@/components/features/ideas/WeightsCard';
import { Screen } from '@/components/global/Screen';
import { useBasketPerformanceQuery, useRefreshBaskets } from '@/hooks/ideas/baskets';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { BasketDetail } from '@/services/api/generated';

function UnassignedSharesRow({ basket }: { basket: BasketDetail }): ReactElement | null {
  const { t } = useTranslation('ideas');
  const navigation = useAppNavigation();
  const symbols = basket.items.filter((item) => Number(item.unassigned_quantity) > 0).map(({ symbol }) => symbol);
  if (symbols.length === 0) return null;

  return (
    <Section>
      <ListRow
        leading={<IconTile icon="playlist-check" />}
        title={t('basket.unassignedTitle')}
        subtitle={t('basket.unassigned', { symbols: symbols.join(', ') })}
        hasChevron
        onPress={() => navigation.navigate('BasketShares', { basketId: basket.id })}
      />
    </Section>
  );
}

function LoadedBasket({ basket, updatedAt }: { basket: BasketDetail; updatedAt: number }): ReactElement {
  const { t } = useTranslation('ideas');
  const menu = useDisclosure();
  const refreshBaskets = useRefreshBaskets();
  const [period, setPeriod] = useState<Period>('1Y');
  const performanceQuery = useBasketPerformanceQuery(basket.id, period);

  return (
    <Screen
      title={basket.name}
      actions={[{ icon: 'dots-horizontal', label: t('basket.menu'), onPress: menu.open }]}
      footer={<BasketActions basket={basket} />}
      onRefresh={refreshBaskets}
    >
      <BasketHeadline basket={basket} />
      <BasketBanners basket={basket} updatedAt={updatedAt} />
      <BasketChartCard
        label={t('chart.basket')}
        query={performanceQuery}
        period={period}
        onPeriodChange={setPeriod}
        createdAt={basket.created_at}
      />
      <WeightsCard basket={basket} />
      <UnassignedSharesRow basket={basket} />
      <BasketMenu basket={basket} isOpen={menu.isOpen} onClose={menu.close} />
    </Screen>
  );
}

export function BasketDetailScreen({ route }: ScreenProps<'BasketDetail'>): ReactElement {
  const { t } = useTranslation('ideas');
  const skeleton = (
    <>
      <Skeleton className="mx-1 my-2 h-10 w-1/2" />
      <SkeletonCard height={200} />
      <SkeletonRows count={4} />
    </>
  );

  return (
    <BasketLoader basketId={route.params.basketId} title={t('basket.title')} skeleton={skeleton}>
      {(basket, updatedAt) => <LoadedBasket basket={basket} updatedAt={updatedAt} />}
    </BasketLoader>
  );
}
