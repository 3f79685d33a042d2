import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Text } from '@/components/base/Text';
import { TextLink } from '@/components/base/TextLink';
import { ComparisonChart } from '@/components/charts/ComparisonChart';
import { PeriodChartCard } from '@/components/charts/PeriodChartCard';
import type { Period } from '@/components/charts/PeriodSelector';
import { PriceChart } from '@/components/charts/PriceChart';
import { formatDate } from '@/formatting/dates';
import { useInstrumentChartQuery } from '@/hooks/research/instruments';

type ChartView = 'price' | 'comparison';

/** An instrument's price, or its total return against the S&P 500; a link switches between the two. */
export function InstrumentChartCard({ symbol, initialView }: { symbol: string; initialView: ChartView }): ReactElement {
  const { t } = useTranslation('research');
  const [period, setPeriod] = useState<Period>('1Y');
  const [view, setView] = useState(initialView);
  const query = useInstrumentChartQuery(symbol, period);
  const otherView = view === 'price' ? 'comparison' : 'price';
  const footer = (
    <TextLink
      label={t(`chart.${otherView}`)}
      icon="swap-horizontal"
      className="-mb-4"
      onPress={() => setView(otherView)}
    />
  );
  return (
    <PeriodChartCard query={query} period={period} onPeriodChange={setPeriod} footer={footer}>
      {({ points, currency, price_return, is_partial_period, start_date }) =>
        view === 'price' ? (
          <PriceChart
            label={symbol}
            currency={currency}
            change={price_return}
            points={points.map(({ date, price }) => ({ date, value: price }))}
          />
        ) : (
          <>
            <ComparisonChart
              label={symbol}
              points={points.map((point) => ({
                date: point.date,
                value: point.total_return,
                benchmark: point.benchmark_return,
              }))}
            />
            {is_partial_period && start_date !== null && (
              <Text variant="caption">{t('chart.since', { date: formatDate(start_date) })}</Text>
            )}
          </>
        )
      }
    </PeriodChartCard>
  );
}
