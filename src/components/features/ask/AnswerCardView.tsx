import { type ReactElement, memo } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/base/Card';
import { ListRow } from '@/components/base/ListRow';
import { ProgressBar } from '@/components/base/ProgressBar';
import { RowGroup } from '@/components/base/RowGroup';
import { SymbolTile } from '@/components/base/SymbolTile';
import { Text } from '@/components/base/Text';
import { AnalystRange } from '@/components/charts/AnalystRange';
import { ComparisonChart } from '@/components/charts/ComparisonChart';
import { ContributionBars } from '@/components/charts/ContributionBars';
import { AlertConfirmationCard } from '@/components/features/alerts/AlertConfirmationCard';
import { formatDate } from '@/formatting/dates';
import { formatPercent } from '@/formatting/numbers';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type {
  AnalystRangeCard,
  AnswerCard,
  ChartCard,
  ListCard,
  ProgressCard,
  WeightsCard,
} from '@/services/api/generated';

/** The share of the bar that the largest weight or the limit fills. */
const LARGEST_BAR_FRACTION = 0.85;

function ChartCardView({ card }: { card: ChartCard }): ReactElement {
  const points = card.points.map(({ date, subject_return, benchmark_return }) => ({
    date,
    value: subject_return,
    benchmark: benchmark_return,
  }));
  return (
    <Card>
      <ComparisonChart label={card.subject_label} points={points} />
    </Card>
  );
}

interface WeightRowProps {
  row: WeightsCard['rows'][number];
  limit: WeightsCard['limit'];
  /** The weight that would fill the bar. */
  scale: number;
}

function WeightRow({ row: { label, weight, is_above_limit }, limit, scale }: WeightRowProps): ReactElement {
  const { t } = useTranslation('ask');
  const labelKey = is_above_limit ? 'answer.weightAboveLimit' : 'answer.weight';
  return (
    <View accessible aria-label={t(labelKey, { label, weight: formatPercent(weight) })} className="gap-0.5">
      <View className="flex-row justify-between gap-3">
        <Text variant="secondary" tone="primary" className="shrink font-medium">
          {label}
        </Text>
        <Text variant="secondary" tone={is_above_limit ? 'warning' : 'primary'} tabular className="font-semibold">
          {formatPercent(weight)}
        </Text>
      </View>
      {/* The bar is scaled, so a screen reader would speak another percentage than the weight. */}
      <View aria-hidden>
        <ProgressBar
          label={label}
          value={Number(weight) / scale}
          marker={limit === null ? undefined : Number(limit) / scale}
          tint={is_above_limit ? 'amber' : 'indigo'}
        />
      </View>
    </View>
  );
}

function WeightsCardView({ card: { title, limit, rows } }: { card: WeightsCard }): ReactElement {
  const { t } = useTranslation('ask');
  const scale = Math.max(Number(limit), ...rows.map(({ weight }) => Number(weight))) / LARGEST_BAR_FRACTION || 1;
  const subtitle = limit === null ? undefined : t('answer.limit', { limit: formatPercent(limit, { digits: 0 }) });
  return (
    <Card title={title} subtitle={subtitle}>
      {rows.map((row) => (
        <WeightRow key={row.label} row={row} limit={limit} scale={scale} />
      ))}
    </Card>
  );
}

function AnalystRangeCardView({ card }: { card: AnalystRangeCard }): ReactElement {
  const { t } = useTranslation(['ask', 'research']);
  const { symbol, target_low, target_mean, target_high, price, currency, source, as_of_date } = card;
  return (
    <Card title={t('answer.analystTitle', { symbol })}>
      <AnalystRange low={target_low} mean={target_mean} high={target_high} price={price} currency={currency} />
      <Text variant="caption">{t('research:analysts.source', { source, date: formatDate(as_of_date) })}</Text>
    </Card>
  );
}

function ListCardView({ card }: { card: ListCard }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card title={card.title}>
      <RowGroup>
        {card.rows.map(({ label, detail, value, tone, symbol }, index) => (
          <ListRow
            key={index}
            title={label}
            titleLines={2}
            subtitle={detail || undefined}
            leading={symbol && <SymbolTile symbol={symbol} />}
            onPress={symbol ? () => navigation.navigate('Research', { symbol }) : undefined}
            trailing={
              value !== '' && (
                <Text
                  variant="label"
                  tone={tone === 'neutral' ? 'primary' : tone}
                  tabular
                  className="max-w-[55%] text-right"
                >
                  {value}
                </Text>
              )
            }
          />
        ))}
      </RowGroup>
    </Card>
  );
}

function ProgressCardView({ card }: { card: ProgressCard }): ReactElement {
  return (
    <Card>
      <RowGroup>
        {card.rows.map(({ label, detail, progress }, index) => (
          <ListRow key={index} title={label} subtitle={detail}>
            <ProgressBar label={label} value={Number(progress)} />
          </ListRow>
        ))}
      </RowGroup>
    </Card>
  );
}

export const AnswerCardView = memo(function AnswerCardView({ card }: { card: AnswerCard }): ReactElement {
  return (
    <>
      {card.chart && <ChartCardView card={card.chart} />}
      {card.contributions && (
        <Card>
          <ContributionBars items={card.contributions.rows} currency={card.contributions.currency} />
        </Card>
      )}
      {card.weights && <WeightsCardView card={card.weights} />}
      {card.analyst_range && <AnalystRangeCardView card={card.analyst_range} />}
      {card.alert && <AlertConfirmationCard result={card.alert} />}
      {card.list && <ListCardView card={card.list} />}
      {card.progress && <ProgressCardView card={card.progress} />}
    </>
  );
});
