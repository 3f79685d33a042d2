import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangeText } from '@/components/base/ChangeText';
import { Text } from '@/components/base/Text';

import { formatShortTermReturn } from './labels';

interface ChangeHeadlineProps {
  amount: string;
  currency: string;
  portfolioReturn: number;
  benchmarkReturn: number | null;
  periodLabel: string;
}

/** A period's gain in money, above its return and that of the S&P 500. */
export function ChangeHeadline(props: ChangeHeadlineProps): ReactElement {
  const { amount, currency, portfolioReturn, benchmarkReturn, periodLabel } = props;
  const { t } = useTranslation('portfolio');
  return (
    <View accessible className="px-1">
      <ChangeText amount={amount} currency={currency} variant="title" tabular={false} />
      <View className="flex-row flex-wrap gap-x-3">
        <Text tone="secondary">{`${formatShortTermReturn(portfolioReturn)} ${periodLabel}`}</Text>
        {benchmarkReturn !== null && (
          <Text tone="secondary">{t('movers.benchmark', { change: formatShortTermReturn(benchmarkReturn) })}</Text>
        )}
      </View>
    </View>
  );
}
