import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/base/Card';
import { Skeleton } from '@/components/base/Skeleton';
import { Text } from '@/components/base/Text';
import { ContributionBars } from '@/components/charts/ContributionBars';
import { QueryState } from '@/components/global/QueryState';
import { useDailyMoversQuery } from '@/hooks/portfolio/portfolio';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { DailyMovers } from '@/services/api/generated';

import { AskChip } from './AskButtons';
import { getMoversTitle } from './labels';

const BAR_COUNT = 4;
const MAJORITY_SHARE = 0.5;

/** One sentence on the largest mover, and a bar for each of the largest few. */
export function MoversOverview({ dailyMovers }: { dailyMovers: DailyMovers }): ReactElement {
  const { t } = useTranslation('portfolio');
  const movers = dailyMovers.movers.filter(({ amount }) => Number(amount) !== 0).slice(0, BAR_COUNT);
  const [topMover] = movers;
  if (!topMover) return <Text variant="secondary">{t('movers.nothing')}</Text>;

  const dayChange = Number(dailyMovers.day_change);
  const isMajority = dayChange !== 0 && Number(topMover.amount) / dayChange > MAJORITY_SHARE;
  const majorityKey = dayChange > 0 ? 'movers.mostOfGain' : 'movers.mostOfLoss';
  return (
    <View className="gap-1.5">
      <Text variant="secondary">{t(isMajority ? majorityKey : 'movers.largest', { name: topMover.name })}</Text>
      <ContributionBars
        currency={dailyMovers.currency}
        items={movers.map(({ symbol, amount }) => ({ label: symbol, amount }))}
      />
    </View>
  );
}

export function MoversCard({ accountId, tradingDay }: { accountId?: string; tradingDay: string }): ReactElement {
  const { t } = useTranslation('portfolio');
  const navigation = useAppNavigation();
  const query = useDailyMoversQuery(accountId);
  return (
    <Card
      className="gap-1.5 pb-3"
      title={getMoversTitle(tradingDay)}
      accessory={<AskChip label={t('ask.why')} question={t('questions.movers')} accountId={accountId} />}
      onPress={() => navigation.navigate('MoversDetail', { accountId })}
    >
      <QueryState query={query} skeleton={<Skeleton className="h-[132px] rounded-control" />}>
        {(dailyMovers) => <MoversOverview dailyMovers={dailyMovers} />}
      </QueryState>
    </Card>
  );
}
