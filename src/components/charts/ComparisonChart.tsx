import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Chip } from '@/components/base/Chip';
import { Text } from '@/components/base/Text';
import { formatDate } from '@/formatting/dates';
import { type Numeric, formatLead, formatPercent } from '@/formatting/numbers';

import { LinePlot, type PlotPoint } from './LinePlot';
import { type ChartPoint, usePlotPoints } from './plotPoints';
import { type ScrubState, useScrubIndex, useScrubState } from './useScrubbing';

interface ComparisonChartProps {
  label: string;
  /** Cumulative returns as fractions. */
  points: readonly ChartPoint[];
  markerDate?: string;
}

const formatReturn = (fraction: Numeric) => formatPercent(fraction, { signed: true });

function LegendItem({ label, value, dotClass }: { label: string; value: Numeric; dotClass: string }): ReactElement {
  return (
    <View accessible className="gap-0.5">
      <View className="flex-row items-center gap-1.5">
        <View className={twMerge('h-2 w-2 rounded-full', dotClass)} />
        <Text variant="secondary">{label}</Text>
      </View>
      <Text variant="figure" tabular>
        {formatReturn(value)}
      </Text>
    </View>
  );
}

function Legend(props: { label: string; points: PlotPoint[]; scrubState: ScrubState }): ReactElement {
  const { label, points, scrubState } = props;
  const { t } = useTranslation();
  const scrubIndex = useScrubIndex(scrubState);
  // A single point is the starting line, not a return of zero.
  const point = points.length > 1 ? points.at(scrubIndex ?? -1) : undefined;
  return (
    <View className="flex-row items-start justify-between gap-2">
      <View className="shrink flex-row flex-wrap gap-x-4">
        <LegendItem label={label} value={point?.value} dotClass="bg-accent" />
        <LegendItem label={t('benchmark')} value={point?.benchmark} dotClass="bg-chart-benchmark" />
      </View>
      {point && scrubIndex !== null && <Chip tone="neutral" label={formatDate(point.date)} />}
      {point && scrubIndex === null && point.benchmark !== null && (
        <Chip label={formatLead(point.value - point.benchmark)} />
      )}
    </View>
  );
}

/** A return against the S&P 500. Scrubbing shows the date and both values in the legend. */
export function ComparisonChart({ label, points, markerDate }: ComparisonChartProps): ReactElement {
  const { t } = useTranslation();
  const scrubState = useScrubState();
  const { plotPoints, summary } = usePlotPoints(points, (firstPoint, lastPoint) =>
    t('charts.comparisonSummary', {
      label,
      start: formatDate(firstPoint.date),
      end: formatDate(lastPoint.date),
      value: formatReturn(lastPoint.value),
      benchmark: formatReturn(lastPoint.benchmark),
    }),
  );
  return (
    <View className="gap-2">
      <Legend label={label} points={plotPoints} scrubState={scrubState} />
      <LinePlot points={plotPoints} summary={summary} scrubState={scrubState} markerDate={markerDate} />
    </View>
  );
}
