import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangeText } from '@/components/base/ChangeText';
import { Text } from '@/components/base/Text';
import { formatDate } from '@/formatting/dates';
import { type Numeric, formatPrice } from '@/formatting/numbers';

import { LinePlot, type PlotPoint } from './LinePlot';
import { type ChartPoint, usePlotPoints } from './plotPoints';
import { type ScrubState, useScrubIndex, useScrubState } from './useScrubbing';

interface PriceChartProps {
  label: string;
  currency: string;
  points: readonly ChartPoint[];
  /** The change over the whole chart as a fraction, shown until the user scrubs. */
  change?: Numeric;
}

interface ReadoutProps extends Pick<PriceChartProps, 'currency' | 'change'> {
  points: PlotPoint[];
  scrubState: ScrubState;
}

function Readout({ currency, change, points, scrubState }: ReadoutProps): ReactElement | null {
  const { t } = useTranslation();
  const scrubIndex = useScrubIndex(scrubState);
  const point = points[scrubIndex ?? 0];
  if (!point) return null;
  if (scrubIndex === null) {
    return <ChangeText percent={change} digits={1} suffix={t('charts.since', { date: formatDate(point.date) })} />;
  }
  return (
    <Text variant="label" tabular>
      {formatPrice(point.value, currency)}
      <Text variant="span" tone="secondary" className="font-normal">
        {` ${formatDate(point.date)}`}
      </Text>
    </Text>
  );
}

export function PriceChart({ label, currency, points, change }: PriceChartProps): ReactElement {
  const { t } = useTranslation();
  const scrubState = useScrubState();
  const { plotPoints, summary } = usePlotPoints(points, (firstPoint, lastPoint) =>
    t('charts.priceSummary', {
      label,
      start: formatDate(firstPoint.date),
      end: formatDate(lastPoint.date),
      first: formatPrice(firstPoint.value, currency),
      last: formatPrice(lastPoint.value, currency),
    }),
  );
  return (
    <View className="gap-2">
      <Readout currency={currency} change={change} points={plotPoints} scrubState={scrubState} />
      <LinePlot points={plotPoints} summary={summary} scrubState={scrubState} />
    </View>
  );
}
