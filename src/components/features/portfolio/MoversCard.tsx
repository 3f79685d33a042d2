import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '@/components/base/Skeleton';
import { Text } from '@/components/base/Text';
import { ContributionBars } from '@/components/charts/ContributionBars';
import { QueryState } from '@/components/global/QueryState';
import { useDailyMoversQuery } from '@/hooks/portfolio/portfolio';
import { i18n } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { DailyMovers, Mover } from '@/services/api/generated';

import { AskChip } from './AskButtons';
import { SummaryCard } from './SummaryCard';
import { getTradingDayLabel, isPastTradingDay } from './labels';

const BAR_COUNT = 4;
const MAJORITY_SHARE = 0.5;

function getLeadSentence({ day_change, trading_day }: DailyMovers, { name, amount }: Mover): string {
  const values = { name, day: getTradingDayLabel(trading_day) };
  const dayChange = Number(day_change);
  const isMajority = dayChange !== 0 && Number(amount) / dayChange > MAJORITY_SHARE;
  if (!isMajority) return i18n.t('portfolio:movers.largest', values);
  return i18n.t(dayChange > 0 ? 'portfolio:movers.droveGain' : 'portfolio:movers.droveLoss', values);
}

/** One sentence on the largest mover, and a bar for each of the largest few. */
export function MoversOverview({ dailyMovers }: { dailyMovers: DailyMovers }): ReactElement {
  const { t } = useTranslation('portfolio');
  const movers = dailyMovers.movers.filter(({ amount }) => Number(amount) !== 0).slice(0, BAR_COUNT);
  const [topMover] = movers;
  if (!topMover) return <Text variant="secondary">{t('movers.nothing')}</Text>;
  return (
    <View className="gap-2">
      <Text variant="secondary">{getLeadSentence(dailyMovers, topMover)}</Text>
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
    <SummaryCard
      className="gap-1.5 pb-3"
      title={t(isPastTradingDay(tradingDay) ? 'movers.title' : 'movers.titleToday')}
      accessory={<AskChip label={t('ask.why')} question={t('questions.movers')} accountId={accountId} />}
      onPress={() => navigation.navigate('MoversDetail', { accountId })}
    >
      <QueryState query={query} skeleton={<Skeleton className="h-[134px] rounded-control" />}>
        {(dailyMovers) => <MoversOverview dailyMovers={dailyMovers} />}
      </QueryState>
    </SummaryCard>
  );
}
