import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/base/Text';
import { ComparisonChart } from '@/components/charts/ComparisonChart';
import { PeriodChartCard } from '@/components/charts/PeriodChartCard';
import type { Period } from '@/components/charts/PeriodSelector';
import type { Query } from '@/components/global/QueryState';
import { TermLink } from '@/components/global/TermLink';
import { formatShortDate, toIsoDate } from '@/formatting/dates';
import type { BasketPerformance } from '@/services/api/generated';

interface BasketChartCardProps {
  label: string;
  query: Query<BasketPerformance>;
  period: Period;
  onPeriodChange: (period: Period) => void;
  createdAt?: string;
}

/** Returns undefined if `creationDate` precedes the chart. A date after the last close marks that close. */
function findMarkerDate({ start_date, points }: BasketPerformance, creationDate?: string): string | undefined {
  if (creationDate === undefined || creationDate <= start_date) return undefined;
  return (points.find(({ date }) => date >= creationDate) ?? points.at(-1))?.date;
}

export function BasketChartCard({ label, createdAt, ...cardProps }: BasketChartCardProps): ReactElement {
  const { t } = useTranslation('ideas');
  const performance = cardProps.query.data;
  const creationDate = createdAt && toIsoDate(new Date(createdAt));
  const markerDate = performance && findMarkerDate(performance, creationDate);

  const footer = performance && performance.points.length > 1 && (
    <View className="gap-1.5">
      <Text variant="caption">
        {t('chart.label', { date: formatShortDate(performance.start_date) })}
        {performance.is_partial_period && ` ${t('chart.partialPeriod')}`}
        {creationDate && markerDate && ` ${t('chart.marker', { date: formatShortDate(creationDate) })}`}
      </Text>
      <TermLink label={t('chart.termLabel')} explanation={t('chart.explanation')} />
    </View>
  );

  return (
    <PeriodChartCard {...cardProps} footer={footer}>
      {({ points }) => (
        <ComparisonChart
          label={label}
          markerDate={markerDate}
          points={points.map((point) => ({
            date: point.date,
            value: point.basket_return,
            benchmark: point.benchmark_return,
          }))}
        />
      )}
    </PeriodChartCard>
  );
}
