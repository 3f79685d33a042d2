import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow } from '@/components/base/AmountRow';
import { CardHeader } from '@/components/base/Card';
import { GroupedItem } from '@/components/base/GroupedItem';
import { IconTile } from '@/components/base/IconTile';
import { SymbolTile } from '@/components/base/SymbolTile';
import { Text } from '@/components/base/Text';
import { TextLink } from '@/components/base/TextLink';
import { OptionSheet } from '@/components/global/OptionSheet';
import { joinDetails } from '@/formatting/details';
import { formatCurrency, getDirection } from '@/formatting/numbers';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Portfolio, Position } from '@/services/api/generated';

import { SORT_ORDERS, type SortOrder, formatPositionChange, getChangeCaption } from './holdingsList';
import { formatPositionQuantity, formatWeight } from './labels';

interface HoldingsHeaderProps {
  portfolio: Portfolio;
  order: SortOrder;
  onOrderChange: (order: SortOrder) => void;
}

/** The title, the sort order, and a caption that says which percentage the rows show. */
export function HoldingsHeader({ portfolio, order, onOrderChange }: HoldingsHeaderProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const sheet = useDisclosure();
  const holdingCount = portfolio.holdings.length;
  const orderLabel = t(`holdings.sort.${order}`);
  const sortLink = (
    <TextLink
      label={orderLabel}
      icon="chevron-down"
      accessibilityLabel={t('holdings.sortLabel', { order: orderLabel })}
      onPress={sheet.open}
    />
  );
  return (
    <View className="gap-1 rounded-t-card bg-card px-4 pb-1 pt-4">
      <CardHeader title={t('holdings.title')} accessory={holdingCount > 1 && sortLink} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary">{t('holdings.count', { count: holdingCount })}</Text>
        {holdingCount > 0 && <Text variant="secondary">{getChangeCaption(order, portfolio.trading_day)}</Text>}
      </View>
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('holdings.sortTitle')}
        options={SORT_ORDERS.map((value) => ({ value, label: t(`holdings.sort.${value}`) }))}
        value={order}
        onSelect={onOrderChange}
      />
    </View>
  );
}

interface PositionRowProps {
  position: Position;
  portfolio: Portfolio;
  order: SortOrder;
  onPress: () => void;
}

export function PositionRow({ position, portfolio, order, onPress }: PositionRowProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const { symbol, name, quantity, weight, value } = position;
  const amount = formatCurrency(value, portfolio.currency);
  const quantityText = formatPositionQuantity(quantity, position);
  const changeText = formatPositionChange(position, order);
  const spokenParts = [
    name,
    amount,
    quantityText,
    weight !== null && t('holdings.weightOfTotal', { weight: formatWeight(weight) }),
    `${getChangeCaption(order, portfolio.trading_day)}: ${changeText}`,
  ];
  return (
    <GroupedItem isFirst={false} isLast={false}>
      <AmountRow
        accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
        leading={<SymbolTile symbol={symbol} />}
        title={name}
        amount={amount}
        subtitle={joinDetails(quantityText, weight !== null && formatWeight(weight))}
        change={
          <Text variant="secondary" tone={getDirection(changeText) ?? 'secondary'} tabular>
            {changeText}
          </Text>
        }
        onPress={onPress}
      />
    </GroupedItem>
  );
}

export function CashRow({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { t } = useTranslation('portfolio');
  const { cash, cash_weight, currency } = portfolio;
  const weightText = cash_weight && t('holdings.weightOfTotal', { weight: formatWeight(cash_weight) });
  return (
    <GroupedItem isFirst={false} isLast className="pb-1.5">
      <AmountRow
        leading={<IconTile icon="cash" tint="gray" />}
        title={t('holdings.cash')}
        amount={formatCurrency(cash, currency)}
        subtitle={Number(cash) < 0 ? t('holdings.borrowed') : weightText}
      />
    </GroupedItem>
  );
}
