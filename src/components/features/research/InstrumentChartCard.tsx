import { type ReactElement, useMemo, useState } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/base/Text';
import { TextLink } from '@/components/base/TextLink';
import { ComparisonChart } from '@/components/charts/ComparisonChart';
import { PeriodChartCard } from '@/components/charts/PeriodChartCard';
import type { Period } from '@/components/charts/PeriodSelector';
import { PriceChart } from '@/components/charts/PriceChart';
import { Term } from '@/components/features/portfolio/Term';
import { formatDate } from '@/formatting/dates';
import { useInstrumentChartQuery } from '@/hooks/research/instruments';
import type { PriceChart as PriceHistory } from '@/services/api/generated';

type ChartView = 'price' | 'comparison';

function InstrumentPriceChart({ chart }: { chart: PriceHistory }): ReactElement {
  const points = useMemo(() => chart.points.map(({ date, price }) => ({ date, value: price })), [chart]);
  return <PriceChart label={chart.symbol} currency={chart.currency} priceReturn={chart.price_return} points={points} />;
}

function InstrumentComparisonChart({ chart }: { chart: PriceHistory }): ReactElement {
  const { t } = useTranslation('research');
  const points = useMemo(
    () =>
      chart.points.map((point) => ({ date: point.date, value: point.total_return, benchmark: point.benchmark_return })),
    [chart],
  );
  return (
    <>
      <ComparisonChart label={chart.symbol} points={points} />
      {chart.is_partial_period && chart.start_date !== null && (
        <Text variant="caption">{t('chart.since', { date: formatDate(chart.start_date) })}</Text>
      )}
    </>
  );
}

/** An instrument's price, or its total return against the S&P 500; a link switches between the two. */
export function InstrumentChartCard({ symbol, initialView }: { symbol: string; initialView: ChartView }): ReactElement {
  const { t } = useTranslation('research');
  const [period, setPeriod] = useState<Period>('1Y');
  const [view, setView] = useState(initialView);
  const query = useInstrumentChartQuery(symbol, period);
  const otherView = view === 'price' ? 'comparison' : 'price';
  const footer = (
    <View className="-mb-1 flex-row flex-wrap justify-between gap-6">
      <TextLink label={t(`chart.${otherView}`)} icon="swap-horizontal" onPress={() => setView(otherView)} />
      {view === 'comparison' && <Term name="totalReturn" />}
    </View>
  );
  return (
    <PeriodChartCard
      query={query}
      period={period}
      onPeriodChange={setPeriod}
      errorMessage={t('chart.failed')}
      footer={footer}
    >
      {(chart) =>
        view === 'price' ? <InstrumentPriceChart chart={chart} /> : <InstrumentComparisonChart chart={chart} />
      }
    </PeriodChartCard>
  );
}
