import type { ReactElement, ReactNode } from 'react';

import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Card } from '@/components/base/Card';
import { type Query, QueryState } from '@/components/global/QueryState';

import { ChartSkeleton } from './ChartSkeleton';
import { type Period, PeriodSelector } from './PeriodSelector';

interface PeriodChartCardProps<Data> {
  query: Query<Data>;
  period: Period;
  onPeriodChange: (period: Period) => void;
  errorMessage?: string;
  footer?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A chart with its loading states and period selector. The previous period's chart is dimmed while the next loads. */
export function PeriodChartCard<Data>(props: PeriodChartCardProps<Data>): ReactElement {
  const { query, period, onPeriodChange, errorMessage, footer, children } = props;
  const isLoadingNextPeriod = query.isPlaceholderData && !query.isPaused;
  return (
    <Card>
      <View className={twMerge('gap-2', isLoadingNextPeriod && 'opacity-40')}>
        <QueryState query={query} skeleton={<ChartSkeleton />} errorMessage={errorMessage}>
          {children}
        </QueryState>
      </View>
      <PeriodSelector value={period} onChange={onPeriodChange} />
      {footer}
    </Card>
  );
}
