import { type ReactElement, useMemo } from 'react';

import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Chip } from '@/components/base/Chip';
import { Text } from '@/components/base/Text';
import { formatDate } from '@/formatting/dates';
import { type Numeric, formatLead, formatPercent } from '@/formatting/numbers';

import { EmptyChart } from './EmptyChart';
import { LinePlot } from './LinePlot';
import { type ChartPoint, type Series, buildSeries } from './series';
import { type ScrubState, useScrubState, useScrubbedPoint } from './useScrubbing';

// The window width, at the default text size, that fits both figures and the chip in one row.
const MIN_INLINE_LEGEND_WIDTH = 335;

interface ComparisonChartProps {
  label: string;
  /** Cumulative returns as fractions. */
  points: readonly ChartPoint[];
  markerDate?: string;
}

function formatReturn(fraction: Numeric): string {
  return formatPercent(fraction, { signed: true });
}

function LegendItem({ label, value, dotClass }: { label: string; value: Numeric; dotClass: string }): ReactElement {
  return (
    // The minimum width keeps the next item still while scrubbing changes the number of digits.
    <View accessible className="min-w-[68px] shrink gap-0.5">
      <View className="flex-row items-center gap-1.5">
        <View className={twMerge('h-2 w-2 rounded-full', dotClass)} />
        <Text variant="secondary" numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
      <Text variant="figure" tabular>
        {formatReturn(value)}
      </Text>
    </View>
  );
}

function Legend(props: { label: string; series: Series; scrubState: ScrubState }): ReactElement {
  const { label, series, scrubState } = props;
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  // Wrapping would depend on the chip's text, which changes while scrubbing and would move the plot.
  const isChipInline = width / fontScale >= MIN_INLINE_LEGEND_WIDTH;
  const scrubbedPoint = useScrubbedPoint(scrubState, series);
  const { value, benchmark } = scrubbedPoint ?? series.lastPoint;
  return (
    <View className={twMerge('items-start gap-1', isChipInline && 'flex-row justify-between')}>
      <View className="max-w-full shrink flex-row gap-3">
        <LegendItem label={label} value={value} dotClass="bg-accent" />
        <LegendItem label={t('benchmark')} value={benchmark} dotClass="bg-chart-benchmark" />
      </View>
      {scrubbedPoint && <Chip tone="neutral" label={formatDate(scrubbedPoint.date)} />}
      {!scrubbedPoint && benchmark !== null && <Chip label={formatLead(value - benchmark)} />}
    </View>
  );
}

/** A return against the S&P 500. Scrubbing shows the date and both values in the legend. */
export function ComparisonChart({ label, points, markerDate }: ComparisonChartProps): ReactElement {
  const { t } = useTranslation();
  const scrubState = useScrubState();
  const series = useMemo(() => buildSeries(points), [points]);
  if (!series) return <EmptyChart />;

  const summary = t('charts.comparisonSummary', {
    label,
    start: formatDate(series.firstPoint.date),
    end: formatDate(series.lastPoint.date),
    value: formatReturn(series.lastPoint.value),
    benchmark: formatReturn(series.lastPoint.benchmark),
  });
  return (
    <View className="gap-2">
      <Legend label={label} series={series} scrubState={scrubState} />
      <LinePlot series={series} summary={summary} scrubState={scrubState} markerDate={markerDate} />
    </View>
  );
}
