import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Gradient } from '@/components/base/Gradient';
import { Icon } from '@/components/base/Icon';
import { ListRow } from '@/components/base/ListRow';
import { RowGroup } from '@/components/base/RowGroup';
import { SymbolTile } from '@/components/base/SymbolTile';
import { Text } from '@/components/base/Text';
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

export function ThemeHoldingsCard({ items }: { items: ThemeItem[] }): ReactElement {
  const { t } = useTranslation('ideas');
  const navigation = useAppNavigation();
  const hasWeights = items.length >= MIN_ITEM_COUNT;

  return (
    <Card title={t('theme.holdings')} subtitle={hasWeights ? t('theme.holdingsHint') : undefined}>
      <RowGroup>
        {items.map(({ symbol, name, reason, target_weight }) => (
          <ListRow
            key={symbol}
            className="items-start py-3"
            leading={<SymbolTile symbol={symbol} />}
            title={name}
            titleLines={2}
            subtitle={reason}
            trailing={
              hasWeights && (
                <Text variant="label" tabular className="self-start">
                  {formatBasketWeight(target_weight)}
                </Text>
              )
            }
            onPress={() => navigation.navigate('Research', { symbol })}
          />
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
