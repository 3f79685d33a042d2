import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText } from '@/components/base/AmountText';
import { ChangeText } from '@/components/base/ChangeText';
import { Skeleton } from '@/components/base/Skeleton';
import { Text } from '@/components/base/Text';
import { formatAsOf } from '@/formatting/dates';
import type { Portfolio } from '@/services/api/generated';

import { RateNote } from './RateNote';
import { getTradingDayLabel } from './labels';

interface PortfolioSummaryProps {
  /** Undefined while a newly selected account loads, when the selector has to stay in reach. */
  portfolio: Portfolio | undefined;
  accountSelector: ReactNode;
}

export function PortfolioSummary({ portfolio, accountSelector }: PortfolioSummaryProps): ReactElement {
  const { t } = useTranslation('portfolio');
  return (
    <View className="gap-0.5 px-1">
      {portfolio ? (
        <View>
          <AmountText value={portfolio.total_value} currency={portfolio.currency} />
          <ChangeText
            amount={portfolio.day_change}
            currency={portfolio.currency}
            percent={portfolio.day_return}
            hasArrow
            suffix={getTradingDayLabel(portfolio.trading_day)}
          />
        </View>
      ) : (
        <Skeleton className="my-1 h-14 w-3/5" />
      )}
      <View className="flex-row flex-wrap items-center gap-x-2">
        {accountSelector}
        {portfolio?.as_of ? (
          <Text variant="secondary">{t('summary.synced', { time: formatAsOf(portfolio.as_of) })}</Text>
        ) : null}
      </View>
      {portfolio && <RateNote amounts={portfolio} />}
    </View>
  );
}
