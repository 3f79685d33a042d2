import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Gradient } from '@/components/base/Gradient';
import { Icon } from '@/components/base/Icon';
import { RowGroup } from '@/components/base/RowGroup';
import { SymbolTile } from '@/components/base/SymbolTile';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import type { Period } from '@/components/charts/PeriodSelector';
import { useThemePerformanceQuery } from '@/hooks/ideas/themes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ThemeDetail, ThemeItem } from '@/services/api/generated';

import { BasketChartCard } from './BasketChartCard';
import type { BasketDraft } from './basketFormValues';
import { formatBasketWeight } from './basketText';
import { getThemeStyle } from './themeStyles';
import { MIN_ITEM_COUNT } from './weights';

export function ThemeHero({ theme }: { theme: ThemeDetail }): ReactElement {
  const { icon, gradient } = getThemeStyle(theme.id);
  return (
    <Gradient name={gradient} className="gap-1 rounded-card p-4">
      <Icon name={icon} size={32} color="onButton" />
      <Text variant="title" tone="onButton" role="heading" className="pt-3">
        {theme.name}
      </Text>
      <Text tone="onButton">{theme.description}</Text>
    </Gradient>
  );
}

export function ThemeChartCard({ items }: { items: ThemeItem[] }): ReactElement {
  const { t } = useTranslation('ideas');
  const [period, setPeriod] = useState<Period>('1Y');
  const query = useThemePerformanceQuery(items, period);
  return <BasketChartCard label={t('chart.theme')} query={query} period={period} onPeriodChange={setPeriod} />;
}

function ThemeItemRow({ item, hasWeight }: { item: ThemeItem; hasWeight: boolean }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable className="flex-row gap-3 py-3" onPress={() => navigation.navigate('Research', { symbol: item.symbol })}>
      <SymbolTile symbol={item.symbol} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-3">
          <Text variant="label" className="flex-1">
            {item.name}
          </Text>
          {hasWeight && (
            <Text variant="label" tabular>
              {formatBasketWeight(item.target_weight)}
            </Text>
          )}
        </View>
        <Text variant="secondary">{item.reason}</Text>
      </View>
    </Touchable>
  );
}

export function ThemeHoldingsCard({ items, hint }: { items: ThemeItem[]; hint: string }): ReactElement {
  const { t } = useTranslation('ideas');
  return (
    <Card title={t('theme.holdings')} subtitle={hint}>
      <RowGroup>
        {items.map((item) => (
          <ThemeItemRow key={item.symbol} item={item} hasWeight={items.length >= MIN_ITEM_COUNT} />
        ))}
      </RowGroup>
    </Card>
  );
}

export function CreateBasketButton({
  draft,
  isWeakMatch,
}: {
  draft: BasketDraft;
  isWeakMatch?: boolean;
}): ReactElement {
  const { t } = useTranslation('ideas');
  const navigation = useAppNavigation();
  return (
    <Button
      icon="basket-plus"
      variant={isWeakMatch ? 'secondary' : 'primary'}
      label={t(isWeakMatch ? 'theme.createAnyway' : 'theme.create')}
      onPress={() => navigation.navigate('BasketEditor', { draft })}
    />
  );
}
