import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/base/Card';
import { ChangeText } from '@/components/base/ChangeText';
import { GroupedItem } from '@/components/base/GroupedItem';
import { Note } from '@/components/base/Note';
import { SectionLabel } from '@/components/base/SectionLabel';
import { ValueRow } from '@/components/base/ValueRow';
import { AskButton } from '@/components/features/portfolio/AskButtons';
import { ChangeHeadline } from '@/components/features/portfolio/ChangeHeadline';
import { DetailNotices } from '@/components/features/portfolio/DetailNotices';
import { MoverCard } from '@/components/features/portfolio/MoverCard';
import { MoversOverview } from '@/components/features/portfolio/MoversCard';
import { RateNote } from '@/components/features/portfolio/RateNote';
import { getTradingDayLabel } from '@/components/features/portfolio/labels';
import { DetailSkeleton } from '@/components/features/portfolio/skeletons';
import { ListScreen } from '@/components/global/ListScreen';
import { QueryState } from '@/components/global/QueryState';
import { useDailyMoversQuery } from '@/hooks/portfolio/portfolio';
import { i18n } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import type { DailyMovers } from '@/services/api/generated';

interface ChangeLine {
  label: string;
  amount: string;
  currency: string;
}

/** Returns each holding's contribution, any remainder, and last the total that they add up to. */
function buildChangeLines({ movers, other_amount, day_change, currency }: DailyMovers): ChangeLine[] {
  const lines = movers.map(({ name, amount }) => ({ label: name, amount, currency }));
  if (Number(other_amount) !== 0)
    lines.push({ label: i18n.t('portfolio:movers.other'), amount: other_amount, currency });
  return [...lines, { label: i18n.t('portfolio:movers.total'), amount: day_change, currency }];
}

function MoverExplanations(props: { dailyMovers: DailyMovers; onMoverPress: (symbol: string) => void }): ReactElement {
  const { dailyMovers, onMoverPress } = props;
  const { currency, movers } = dailyMovers;
  const { t } = useTranslation('portfolio');
  const hasNews = movers.some(({ explanation }) => explanation?.events.some(({ kind }) => kind === 'news'));
  return (
    <>
      <ChangeHeadline
        amount={dailyMovers.day_change}
        currency={currency}
        portfolioReturn={dailyMovers.day_return}
        benchmarkReturn={dailyMovers.benchmark_return}
        periodLabel={getTradingDayLabel(dailyMovers.trading_day)}
      />
      <Card>
        <MoversOverview dailyMovers={dailyMovers} />
      </Card>
      {movers.map(
        (mover) =>
          mover.explanation && (
            <MoverCard
              key={mover.symbol}
              mover={mover}
              explanation={mover.explanation}
              currency={currency}
              onPress={() => onMoverPress(mover.symbol)}
            />
          ),
      )}
      {hasNews && <Note>{t('movers.newsNote')}</Note>}
      <SectionLabel title={t('movers.all')} className="-mb-3" />
    </>
  );
}

export function MoversDetailScreen({ navigation, route }: ScreenProps<'MoversDetail'>): ReactElement {
  const { t } = useTranslation('portfolio');
  const accountId = route.params?.accountId;
  const query = useDailyMoversQuery(accountId);
  const lines = query.data ? buildChangeLines(query.data) : [];

  return (
    <ListScreen
      title={t('movers.title')}
      onRefresh={query.refetch}
      footer={<AskButton label={t('movers.ask')} question={t('questions.movers')} accountId={accountId} />}
      header={
        <>
          <DetailNotices accountId={accountId} updatedAt={query.dataUpdatedAt} />
          <QueryState query={query} skeleton={<DetailSkeleton />}>
            {(dailyMovers) => (
              <MoverExplanations
                dailyMovers={dailyMovers}
                onMoverPress={(symbol) => navigation.push('HoldingDetail', { symbol, accountId })}
              />
            )}
          </QueryState>
        </>
      }
      data={lines}
      ListFooterComponent={query.data && <RateNote amounts={query.data} className="px-4 pt-2" />}
      renderItem={({ item, index }) => {
        const isTotal = index === lines.length - 1;
        return (
          <GroupedItem isFirst={index === 0} isLast={isTotal}>
            <ValueRow
              label={item.label}
              isTotal={isTotal}
              value={<ChangeText amount={item.amount} currency={item.currency} variant={isTotal ? 'label' : 'body'} />}
            />
          </GroupedItem>
        );
      }}
    />
  );
}
