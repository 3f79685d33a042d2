import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangeText } from '@/components/base/ChangeText';
import { Text } from '@/components/base/Text';
import { getTradingDayLabel } from '@/components/features/portfolio/labels';
import { type Numeric, formatPrice } from '@/formatting/numbers';

interface QuoteHeaderProps {
  description: string;
  price: Numeric;
  currency: string;
  dayReturn: Numeric;
  tradingDay: string | undefined;
  isStale: boolean;
}

export function QuoteHeader(props: QuoteHeaderProps): ReactElement {
  const { description, price, currency, dayReturn, tradingDay, isStale } = props;
  const { t } = useTranslation('research');
  const hasPrice = price !== null && price !== undefined;
  return (
    <View className="px-1">
      <Text tone="secondary">{description}</Text>
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        {hasPrice ? (
          <Text variant="total" className="text-[32px] leading-[40px]">
            {formatPrice(price, currency)}
          </Text>
        ) : (
          <Text variant="heading">{t('noPrice')}</Text>
        )}
        {hasPrice && isStale && <Text tone="warning">{t('stalePrice')}</Text>}
        {hasPrice && !isStale && tradingDay !== undefined && dayReturn !== null && (
          <ChangeText percent={dayReturn} hasArrow suffix={getTradingDayLabel(tradingDay)} />
        )}
      </View>
    </View>
  );
}
