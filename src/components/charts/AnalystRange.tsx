import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/base/Text';
import { type Numeric, formatCurrency, formatPrice, toNumber } from '@/formatting/numbers';
import { useHasLargeText } from '@/hooks/useHasLargeText';

const TARGET_NAMES = ['low', 'mean', 'high'] as const;
const TARGET_ALIGNMENTS = { low: 'text-left', mean: 'text-center', high: 'text-right' };

interface AnalystRangeProps {
  low: Numeric;
  mean: Numeric;
  high: Numeric;
  price: Numeric;
  currency: string;
}

/** Returns a function that maps a value to its percentage of the way from the least of `values` to the greatest. */
function createPercentScale(values: number[]): (value: number) => number {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  return (value) => (range === 0 ? 50 : ((value - minimum) / range) * 100);
}

/** Centers `text` at `percent` of the width. Its box starts at the nearer edge, so that it never overflows. */
function TickLabel({ percent, text }: { percent: number; text: string }): ReactElement {
  const edgeDistance = Math.min(percent, 100 - percent);
  return (
    <View className={percent < 50 ? 'self-start' : 'self-end'} style={{ minWidth: `${edgeDistance * 2}%` }}>
      <Text variant="caption" className="text-center">
        {text}
      </Text>
    </View>
  );
}

/** The range of analysts' targets with today's price, which may lie outside it. Any target may be missing. */
export function AnalystRange({ price, currency, ...targets }: AnalystRangeProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const meanTarget = toNumber(targets.mean);
  const currentPrice = toNumber(price);
  const knownTargets = TARGET_NAMES.map((name) => toNumber(targets[name])).filter((target) => target !== null);
  const toPercent = createPercentScale(currentPrice === null ? knownTargets : [...knownTargets, currentPrice]);

  return (
    <View accessible className="gap-1.5">
      {currentPrice !== null && (
        <TickLabel percent={toPercent(currentPrice)} text={t('charts.now', { price: formatPrice(price, currency) })} />
      )}
      <View className="h-4 justify-center">
        <View className="h-0.5 rounded-full bg-control" />
        <View
          className="absolute h-2 rounded-full bg-accent-soft"
          style={{
            left: `${toPercent(Math.min(...knownTargets))}%`,
            right: `${100 - toPercent(Math.max(...knownTargets))}%`,
          }}
        />
        {meanTarget !== null && (
          <View
            className="absolute -ml-2 h-4 w-4 rounded-full bg-accent"
            style={{ left: `${toPercent(meanTarget)}%` }}
          />
        )}
        {currentPrice !== null && (
          <View
            className="absolute -ml-px h-4 w-0.5 rounded-full bg-primary"
            style={{ left: `${toPercent(currentPrice)}%` }}
          />
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {TARGET_NAMES.map((name) => (
          <Text key={name} variant="secondary" className={TARGET_ALIGNMENTS[name]}>
            {t(`charts.${name}`)}
            {hasLargeText ? '\n' : ' '}
            <Text variant="span" tone={name === 'mean' ? 'accent' : 'primary'} className="font-semibold">
              {formatCurrency(targets[name], currency, { trimZeros: true })}
            </Text>
          </Text>
        ))}
      </View>
    </View>
  );
}
