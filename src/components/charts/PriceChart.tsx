import { type ReactElement, useMemo } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangeText } from '@/components/base/ChangeText';
import { Text } from '@/components/base/Text';
import { formatDate } from '@/formatting/dates';
import { type Numeric, formatPrice } from '@/formatting/numbers';

import { EmptyChart } from './EmptyChart';
import { LinePlot } from './LinePlot';
import { type ChartPoint, type Series, buildSeries } from './series';
import { type ScrubState, useScrubState, useScrubbedPoint } from './useScrubbing';

interface PriceChartProps {
  label: string;
  currency: string;
  points: readonly ChartPoint[];
  /** The change over the whole chart as a fraction, shown until the user scrubs. */
  priceReturn: Numeric;
}

interface LegendProps extends Pick<PriceChartProps, 'currency' | 'priceReturn'> {
  series: Series;
  scrubState: ScrubState;
}

/** Two lines high in both states, so that the plot does not move under the finger. */
function Legend({ currency, priceReturn, series, scrubState }: LegendProps): ReactElement {
  const { t } = useTranslation();
  const scrubbedPoint = useScrubbedPoint(scrubState, series);
  if (scrubbedPoint) {
    return (
      <View className="gap-0.5">
        <Text variant="secondary">{formatDate(scrubbedPoint.date)}</Text>
        <Text variant="figure" tabular>
          {formatPrice(scrubbedPoint.value, currency)}
        </Text>
      </View>
    );
  }
  return (
    <View accessible className="gap-0.5">
      <Text variant="secondary">{t('charts.since', { date: formatDate(series.firstPoint.date) })}</Text>
      <ChangeText variant="figure" percent={priceReturn} digits={1} />
    </View>
  );
}

export function PriceChart({ label, currency, points, priceReturn }: PriceChartProps): ReactElement {
  const { t } = useTranslation();
  const scrubState = useScrubState();
  const series = useMemo(() => buildSeries(points), [points]);
  if (!series) return <EmptyChart />;

  const summary = t('charts.priceSummary', {
    label,
    start: formatDate(series.firstPoint.date),
    end: formatDate(series.lastPoint.date),
    first: formatPrice(series.firstPoint.value, currency),
    last: formatPrice(series.lastPoint.value, currency),
  });
  return (
    <View className="gap-2">
      <Legend currency={currency} priceReturn={priceReturn} series={series} scrubState={scrubState} />
      <LinePlot series={series} summary={summary} scrubState={scrubState} />
    </View>
  );
}
