import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { GroupedItem } from '@/components/base/GroupedItem';
import { Note } from '@/components/base/Note';
import { SectionLabel } from '@/components/base/SectionLabel';
import { AskButton } from '@/components/features/portfolio/AskButtons';
import { ChangeHeadline } from '@/components/features/portfolio/ChangeHeadline';
import { DetailNotices, DetailSkeleton } from '@/components/features/portfolio/DetailParts';
import { Reconciliation } from '@/components/features/portfolio/Reconciliation';
import { WeekChangeRow } from '@/components/features/portfolio/WeekChangeRow';
import { hasElapsedDays } from '@/components/features/portfolio/labels';
import { WEEK_GROUPS, getChangeStyle } from '@/components/features/portfolio/weekChanges';
import { ListScreen } from '@/components/global/ListScreen';
import { QueryState } from '@/components/global/QueryState';
import { formatShortDate } from '@/formatting/dates';
import { useWeekSummaryQuery } from '@/hooks/portfolio/portfolio';
import type { ScreenProps } from '@/navigation/types';
import type { WeekSummary } from '@/services/api/generated';

function buildRows({ changes, detail }: WeekSummary) {
  return WEEK_GROUPS.flatMap((group) =>
    changes
      .filter((change) => getChangeStyle(change).group === group)
      .map((change, index, groupChanges) => ({
        group,
        change,
        currency: detail.currency,
        isFirst: index === 0,
        isLast: index === groupChanges.length - 1,
      })),
  );
}

export function WeekDetailScreen({ route }: ScreenProps<'WeekDetail'>): ReactElement {
  const { t } = useTranslation('portfolio');
  const accountId = route.params?.accountId;
  const query = useWeekSummaryQuery(accountId);
  return (
    <ListScreen
      title={t('week.title')}
      onRefresh={query.refetch}
      footer={<AskButton label={t('week.ask')} question={t('questions.week')} accountId={accountId} />}
      header={
        <>
          <DetailNotices accountId={accountId} />
          <QueryState query={query} skeleton={<DetailSkeleton />}>
            {({ detail, changes }) =>
              hasElapsedDays(detail.performance) ? (
                <>
                  <ChangeHeadline
                    amount={detail.gain}
                    currency={detail.currency}
                    portfolioReturn={detail.performance.portfolio_return}
                    benchmarkReturn={detail.performance.benchmark_return}
                    periodLabel={t('week.since', { date: formatShortDate(detail.performance.start_date) })}
                  />
                  <Reconciliation title={t('week.reconciliation')} detail={detail} />
                  {changes.length === 0 && <Note>{t('week.nothing')}</Note>}
                </>
              ) : (
                <EmptyState icon="calendar-clock" title={t('week.tooShortTitle')} message={t('week.tooShort')} />
              )
            }
          </QueryState>
        </>
      }
      data={query.data ? buildRows(query.data) : []}
      renderItem={({ item: { group, change, currency, isFirst, isLast } }) => (
        <>
          {isFirst && <SectionLabel title={t(`week.groups.${group}`)} />}
          <GroupedItem isFirst={isFirst} isLast={isLast} className={isLast ? 'mb-3' : undefined}>
            <WeekChangeRow change={change} currency={currency} />
          </GroupedItem>
        </>
      )}
    />
  );
}
