import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/base/Text';
import { type Numeric, formatCurrency, formatPrice, toNumber } from '@/formatting/numbers';

const TARGET_NAMES = ['low', 'mean', 'high'] as const;

interface AnalystRangeProps {
  low: Numeric;
  mean: Numeric;
  high: Numeric;
  price: Numeric;
  currency: string;
}

/** The range of analysts' targets with today's price, which may lie outside it. Any target may be missing. */
export function AnalystRange({ price, currency, ...targets }: AnalystRangeProps): ReactElement {
  const { t } = useTranslation();
  const [mean, currentPrice] = [toNumber(targets.mean), toNumber(price)];
  const knownTargets = TARGET_NAMES.map((name) => toNumber(targets[name])).filter((target) => target !== null);
  const scaleValues = currentPrice === null ? knownTargets : [...knownTargets, currentPrice];
  const [minimum, maximum] = [Math.min(...scaleValues), Math.max(...scaleValues)];
  const getPosition = (value: number) => (minimum === maximum ? 50 : ((value - minimum) / (maximum - minimum)) * 100);

  return (
    <View className="gap-1.5">
      {currentPrice !== null && (
        // The spacers share the free width in proportion, so the label follows the tick without overflowing.
        <View className="flex-row">
          <View style={{ flexGrow: getPosition(currentPrice) }} />
          <Text variant="caption">{t('charts.now', { price: formatPrice(currentPrice, currency) })}</Text>
          <View style={{ flexGrow: 100 - getPosition(currentPrice) }} />
        </View>
      )}
      <View aria-hidden className="h-4 justify-center">
        <View className="h-0.5 rounded-full bg-control" />
        <View
          className="absolute h-2 rounded-full bg-accent-soft"
          style={{
            left: `${getPosition(Math.min(...knownTargets))}%`,
            right: `${100 - getPosition(Math.max(...knownTargets))}%`,
          }}
        />
        {mean !== null && (
          <View className="absolute -ml-2 h-4 w-4 rounded-full bg-accent" style={{ left: `${getPosition(mean)}%` }} />
        )}
        {currentPrice !== null && (
          <View
            className="absolute -ml-px h-4 w-0.5 rounded-full bg-primary"
            style={{ left: `${getPosition(currentPrice)}%` }}
          />
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {TARGET_NAMES.map((name) => (
          <Text key={name} variant="secondary">
            {`${t(`charts.${name}`)} `}
            <Text variant="span" tone={name === 'mean' ? 'accent' : 'primary'} className="font-semibold">
              {formatCurrency(targets[name], currency, { trimZeros: true })}
            </Text>
          </Text>
        ))}
      </View>
    </View>
  );
}
