import { type ReactElement, useMemo } from 'react';

import { useTranslation } from 'react-i18next';

import { Text } from '@/components/base/Text';
import { ComparisonChart } from '@/components/charts/ComparisonChart';
import { formatDate } from '@/formatting/dates';
import type { Performance } from '@/services/api/generated';

import { hasElapsedDays } from './labels';

const RETURN_CURRENCY = 'USD';

/** The comparison chart, with a line on whatever limits it. */
export function PerformanceChart(props: { performance: Performance; currency: string }): ReactElement {
  const { performance, currency } = props;
  const { t } = useTranslation('portfolio');
  const points = useMemo(
    () =>
      performance.points.map((point) => ({
        date: point.date,
        value: point.portfolio_return,
        benchmark: point.benchmark_return,
      })),
    [performance.points],
  );
  const notes = [
    performance.is_partial_period && t('performance.since', { date: formatDate(performance.start_date) }),
    ...performance.partial_accounts.map(({ name, start_date }) =>
      t('performance.partialAccount', { name, date: formatDate(start_date) }),
    ),
    currency !== RETURN_CURRENCY && t('performance.inDollars'),
  ].filter(Boolean);

  return (
    <>
      <ComparisonChart label={t('performance.you')} points={points} />
      {hasElapsedDays(performance) && notes.length > 0 && <Text variant="caption">{notes.join(' ')}</Text>}
    </>
  );
}
