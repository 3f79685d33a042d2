import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow } from '@/components/base/AmountRow';
import { CardHeader } from '@/components/base/Card';
import { ChangeText } from '@/components/base/ChangeText';
import { GroupedItem } from '@/components/base/GroupedItem';
import { IconTile } from '@/components/base/IconTile';
import { SymbolTile } from '@/components/base/SymbolTile';
import { Text } from '@/components/base/Text';
import { TextLink } from '@/components/base/TextLink';
import { OptionSheet } from '@/components/global/OptionSheet';
import { joinDetails } from '@/formatting/details';
import { formatCurrency } from '@/formatting/numbers';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Portfolio, Position } from '@/services/api/generated';

import { SORT_ORDERS, type SortOrder } from './holdingsList';
import { formatPositionQuantity, formatWeight, getTradingDayLabel } from './labels';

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
  const changeCaption =
    order === 'gainReturn'
      ? t('holdings.totalGain')
      : t('holdings.dayChange', { day: getTradingDayLabel(portfolio.trading_day) });
  return (
    <View className="gap-1 rounded-t-card bg-card px-4 pb-1 pt-4">
      <CardHeader title={t('holdings.title')} accessory={holdingCount > 1 && sortLink} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary">{t('holdings.count', { count: holdingCount })}</Text>
        {holdingCount > 0 && <Text variant="secondary">{changeCaption}</Text>}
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
  currency: string;
  order: SortOrder;
  onPress: () => void;
}

function PositionChange({ position, order }: Pick<PositionRowProps, 'position' | 'order'>): ReactElement {
  const { t } = useTranslation('portfolio');
  if (position.price === null) return <Text variant="secondary">{t('holdings.noPrice')}</Text>;
  if (order === 'gainReturn') return <ChangeText variant="secondary" percent={position.gain_return} digits={1} />;
  if (position.is_price_stale) return <Text variant="secondary">{t('holdings.stalePrice')}</Text>;
  return <ChangeText variant="secondary" percent={position.day_return} />;
}

export function PositionRow({ position, currency, order, onPress }: PositionRowProps): ReactElement {
  const { symbol, name, quantity, weight, value } = position;
  return (
    <GroupedItem isFirst={false} isLast={false}>
      <AmountRow
        leading={<SymbolTile symbol={symbol} />}
        title={name}
        amount={formatCurrency(value, currency)}
        subtitle={joinDetails(formatPositionQuantity(quantity, position), weight !== null && formatWeight(weight))}
        change={<PositionChange position={position} order={order} />}
        onPress={onPress}
      />
    </GroupedItem>
  );
}

export function CashRow({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { t } = useTranslation('portfolio');
  const { cash, cash_weight, currency } = portfolio;
  const weightText = cash_weight && t('holdings.weightOfPortfolio', { weight: formatWeight(cash_weight) });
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
