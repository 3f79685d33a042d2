import type { ReactElement, ReactNode } from 'react';

import { View } from 'react-native';

import { Card } from '@/components/base/Card';
import { type Query, QueryState } from '@/components/global/QueryState';

import { ChartSkeleton } from './ChartSkeleton';
import { type Period, PeriodSelector } from './PeriodSelector';

interface PeriodChartCardProps<Data> {
  query: Query<Data>;
  period: Period;
  onPeriodChange: (period: Period) => void;
  footer?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A chart with its loading states and period selector. The previous period's chart is dimmed while the next loads. */
export function PeriodChartCard<Data>(props: PeriodChartCardProps<Data>): ReactElement {
  const { query, period, onPeriodChange, footer, children } = props;
  return (
    <Card>
      <View className={query.isPlaceholderData && !query.isPaused ? 'gap-2 opacity-40' : 'gap-2'}>
        <QueryState query={query} skeleton={<ChartSkeleton />}>
          {children}
        </QueryState>
      </View>
      <PeriodSelector value={period} onChange={onPeriodChange} />
      {footer}
    </Card>
  );
}
