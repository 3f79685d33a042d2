import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/base/Card';
import { type Stat, StatGrid } from '@/components/base/StatGrid';
import { Text } from '@/components/base/Text';
import { formatCurrency, formatPercent, formatPrice, formatShares, getDirection } from '@/formatting/numbers';

import { RateNote } from './RateNote';
import { Term } from './Term';
import { type HoldingSummary, calculatePerShare } from './holdingSummary';
import { formatWeight, isContract } from './labels';

const MIN_ROUNDED_VALUE = 10_000;

export function PositionCard({ holding }: { holding: HoldingSummary }): ReactElement {
  const { t } = useTranslation('portfolio');
  const { position, currency, average_cost, is_above_limit } = holding;
  const whole = Math.abs(Number(position.value)) >= MIN_ROUNDED_VALUE;
  const gainText = formatCurrency(position.gain, currency, { whole, signed: true });
  const direction = getDirection(gainText);
  // The quote is in its own currency, so it cannot be compared with a converted average cost.
  const convertedPrice = position.price_currency === currency ? null : calculatePerShare(position.value, position);
  const stats: Stat[] = [
    { label: t('holding.value'), value: formatCurrency(position.value, currency, { whole }) },
    { label: t(isContract(position) ? 'holding.contracts' : 'holding.shares'), value: formatShares(position.quantity) },
    { label: t('holding.weight'), value: formatWeight(position.weight), tone: is_above_limit ? 'warning' : 'primary' },
    { label: t('holding.costBasis'), value: formatCurrency(position.cost_basis, currency, { whole }) },
    { label: t('holding.averageCost'), value: formatPrice(average_cost, currency) },
    { label: t(direction === 'loss' ? 'holding.loss' : 'holding.gain'), value: gainText, tone: direction ?? 'primary' },
  ];
  return (
    <Card title={t('holding.position')}>
      <StatGrid stats={stats} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        {position.cost_basis === null && <Text variant="secondary">{t('holding.noCostBasis')}</Text>}
        {position.gain_return !== null && (
          <Text variant="secondary">
            {t('holding.gainReturn', { change: formatPercent(position.gain_return, { signed: true }) })}
          </Text>
        )}
        <Term name="costBasis" />
      </View>
      {convertedPrice !== null && (
        <Text variant="secondary">{t('holding.convertedPrice', { price: formatPrice(convertedPrice, currency) })}</Text>
      )}
      <RateNote amounts={holding} />
    </Card>
  );
}
