import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangeText } from '@/components/base/ChangeText';
import { Text } from '@/components/base/Text';
import { joinDetails } from '@/formatting/details';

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
  const returnText = `${formatShortTermReturn(portfolioReturn)} ${periodLabel}`;
  const benchmarkText =
    benchmarkReturn !== null && t('movers.benchmark', { change: formatShortTermReturn(benchmarkReturn) });
  return (
    <View accessible className="px-1">
      <ChangeText amount={amount} currency={currency} variant="title" tabular={false} />
      <Text tone="secondary">{joinDetails(returnText, benchmarkText)}</Text>
    </View>
  );
}
