import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { GroupedItem } from '@/components/base/GroupedItem';
import { Note } from '@/components/base/Note';
import { SectionLabel } from '@/components/base/SectionLabel';
import { AskButton } from '@/components/features/portfolio/AskButtons';
import { ChangeHeadline } from '@/components/features/portfolio/ChangeHeadline';
import { DetailNotices } from '@/components/features/portfolio/DetailNotices';
import { Reconciliation } from '@/components/features/portfolio/Reconciliation';
import { WeekChangeRow } from '@/components/features/portfolio/WeekChangeRow';
import { hasElapsedDays } from '@/components/features/portfolio/labels';
import { DetailSkeleton } from '@/components/features/portfolio/skeletons';
import { type WeekRow, buildWeekRows } from '@/components/features/portfolio/weekChanges';
import { ListScreen } from '@/components/global/ListScreen';
import { QueryState } from '@/components/global/QueryState';
import { formatMonthDay } from '@/formatting/dates';
import { useWeekSummaryQuery } from '@/hooks/portfolio/portfolio';
import type { ScreenProps } from '@/navigation/types';
import type { WeekSummary } from '@/services/api/generated';

function WeekHeadline({ summary: { detail, changes } }: { summary: WeekSummary }): ReactElement {
  const { t } = useTranslation('portfolio');
  const { performance } = detail;
  if (!hasElapsedDays(performance)) {
    return <EmptyState icon="calendar-clock" title={t('week.tooShortTitle')} message={t('week.tooShort')} />;
  }
  return (
    <>
      <ChangeHeadline
        amount={detail.gain}
        currency={detail.currency}
        portfolioReturn={performance.portfolio_return}
        benchmarkReturn={performance.benchmark_return}
        periodLabel={t('week.since', { date: formatMonthDay(performance.start_date) })}
      />
      {changes.length === 0 && <Note>{t('week.nothing')}</Note>}
    </>
  );
}

export function WeekDetailScreen({ route }: ScreenProps<'WeekDetail'>): ReactElement {
  const { t } = useTranslation('portfolio');
  const accountId = route.params?.accountId;
  const query = useWeekSummaryQuery(accountId);
  const detail = query.data?.detail;

  const renderRow = ({ item: { group, change, isFirst, isLast } }: { item: WeekRow }): ReactElement => (
    <>
      {isFirst && <SectionLabel title={t(`week.groups.${group}`)} />}
      <GroupedItem isFirst={isFirst} isLast={isLast} className={isLast ? 'mb-3' : undefined}>
        {detail && <WeekChangeRow change={change} currency={detail.currency} accountId={accountId} />}
      </GroupedItem>
    </>
  );

  return (
    <ListScreen
      title={t('week.title')}
      onRefresh={query.refetch}
      footer={<AskButton label={t('week.ask')} question={t('questions.week')} accountId={accountId} />}
      header={
        <>
          <DetailNotices accountId={accountId} updatedAt={query.dataUpdatedAt} />
          <QueryState query={query} skeleton={<DetailSkeleton />}>
            {(summary) => <WeekHeadline summary={summary} />}
          </QueryState>
        </>
      }
      data={buildWeekRows(query.data?.changes ?? [])}
      renderItem={renderRow}
      ListFooterComponent={detail && hasElapsedDays(detail.performance) ? <Reconciliation detail={detail} /> : null}
    />
  );
}
