import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/base/Card';
import { ChangeText } from '@/components/base/ChangeText';
import { RowGroup } from '@/components/base/RowGroup';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { Text } from '@/components/base/Text';
import { QueryState } from '@/components/global/QueryState';
import { formatMonthDay } from '@/formatting/dates';
import { useWeekSummaryQuery } from '@/hooks/portfolio/portfolio';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { WeekSummary } from '@/services/api/generated';

import { AskChip } from './AskButtons';
import { WeekChangeRow } from './WeekChangeRow';
import { hasElapsedDays } from './labels';

function WeekHighlights({ summary, accountId }: { summary: WeekSummary; accountId?: string }): ReactElement {
  const { detail, highlights } = summary;
  const { t } = useTranslation('portfolio');
  if (!hasElapsedDays(detail.performance)) return <Text variant="secondary">{t('week.tooShort')}</Text>;
  return (
    <>
      <ChangeText
        amount={detail.gain}
        currency={detail.currency}
        percent={detail.performance.portfolio_return}
        suffix={t('week.since', { date: formatMonthDay(detail.performance.start_date) })}
        variant="secondary"
        tabular={false}
        className="-mt-2 font-semibold"
      />
      {highlights.length === 0 ? (
        <Text variant="secondary">{t('week.nothing')}</Text>
      ) : (
        <RowGroup>
          {highlights.map((change, index) => (
            <WeekChangeRow key={index} change={change} currency={detail.currency} accountId={accountId} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function WeekCard({ accountId }: { accountId?: string }): ReactElement {
  const { t } = useTranslation('portfolio');
  const navigation = useAppNavigation();
  const query = useWeekSummaryQuery(accountId);
  return (
    <Card
      title={t('week.title')}
      accessory={<AskChip question={t('questions.week')} accountId={accountId} />}
      onPress={() => navigation.navigate('WeekDetail', { accountId })}
    >
      <QueryState query={query} skeleton={<SkeletonRows count={2} className="p-0" />}>
        {(summary) => <WeekHighlights summary={summary} accountId={accountId} />}
      </QueryState>
    </Card>
  );
}
