import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangeText } from '@/components/base/ChangeText';
import { Text } from '@/components/base/Text';
import { getTradingDayLabel } from '@/components/features/portfolio/labels';
import { type Numeric, formatPrice, toNumber } from '@/formatting/numbers';

interface QuoteHeaderProps {
  description: string;
  price: Numeric;
  currency: string;
  dayReturn: Numeric;
  tradingDay: string | undefined;
  isStale: boolean;
}

function DayChange({ dayReturn, tradingDay, isStale }: QuoteHeaderProps): ReactElement | null {
  const { t } = useTranslation('research');
  if (isStale) return <Text tone="warning">{t('stalePrice')}</Text>;
  if (tradingDay === undefined || toNumber(dayReturn) === null) return null;
  return <ChangeText percent={dayReturn} hasArrow suffix={getTradingDayLabel(tradingDay)} />;
}

export function QuoteHeader(props: QuoteHeaderProps): ReactElement {
  const { description, price, currency } = props;
  const { t } = useTranslation('research');
  return (
    <View className="px-1">
      <Text tone="secondary">{description}</Text>
      {toNumber(price) === null ? (
        <Text variant="heading">{t('noPrice')}</Text>
      ) : (
        <View className="flex-row flex-wrap items-baseline gap-x-3">
          <Text variant="total" className="text-[32px] leading-[40px]">
            {formatPrice(price, currency)}
          </Text>
          <DayChange {...props} />
        </View>
      )}
    </View>
  );
}
