import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText } from '@/components/base/AmountText';
import { Text } from '@/components/base/Text';
import { RateNote } from '@/components/features/portfolio/RateNote';
import type { BasketDetail } from '@/services/api/generated';

import { formatAccountName, formatPlanSummary } from './basketText';

export function BasketHeadline({ basket }: { basket: BasketDetail }): ReactElement {
  const { t } = useTranslation('ideas');
  const { account, plan, currency } = basket;
  return (
    <View className="gap-0.5 px-1 pt-1">
      {basket.has_holdings ? (
        <AmountText value={basket.value} currency={currency} />
      ) : (
        <Text variant="title">{t('basket.notInvested')}</Text>
      )}
      {plan && <Text variant="secondary">{formatPlanSummary(plan)}</Text>}
      {account && <Text variant="secondary">{formatAccountName(account)}</Text>}
      {basket.has_holdings && <RateNote amounts={basket} />}
    </View>
  );
}
