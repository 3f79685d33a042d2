import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/base/Card';
import { Chip } from '@/components/base/Chip';
import { ProgressBar } from '@/components/base/ProgressBar';
import { RowGroup } from '@/components/base/RowGroup';
import { SymbolTile } from '@/components/base/SymbolTile';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { joinDetails } from '@/formatting/details';
import { formatShareCount } from '@/formatting/numbers';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { BasketDetail, BasketItemDetail } from '@/services/api/generated';

import { formatBasketWeight } from './basketText';

// The ratio of the track to the longest bar.
const TRACK_SCALE = 1.18;

function WeightRow({ item, fullBarWeight }: { item: BasketItemDetail; fullBarWeight: number }): ReactElement {
  const { t } = useTranslation('ideas');
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const { symbol, name, actual_weight: actualWeight } = item;
  const actual = formatBasketWeight(actualWeight);
  const target = formatBasketWeight(item.target_weight);
  const summary = t(actualWeight === null ? 'basket.targetSummary' : 'basket.weightSummary', { name, actual, target });
  const shares = Number(item.assigned_quantity) > 0 && formatShareCount(item.assigned_quantity);

  return (
    <Touchable
      aria-label={joinDetails(summary, shares)}
      className="flex-row items-center gap-3 py-2.5"
      onPress={() => navigation.navigate('Research', { symbol })}
    >
      <SymbolTile symbol={symbol} />
      <View className="flex-1 gap-1">
        <View className={hasLargeText ? undefined : 'flex-row flex-wrap items-baseline justify-between gap-x-2'}>
          <Text variant="label" className="shrink">
            {name}
          </Text>
          <Text variant="secondary" className="shrink-0">
            {actualWeight !== null && (
              <Text variant="span" tone="primary" className="font-semibold">
                {actual}
              </Text>
            )}
            {t(actualWeight === null ? 'basket.target' : 'basket.ofTarget', { target })}
          </Text>
        </View>
        <ProgressBar
          label={summary}
          value={Number(actualWeight) / fullBarWeight}
          marker={Number(item.target_weight) / fullBarWeight}
        />
        {shares && <Text variant="caption">{shares}</Text>}
      </View>
    </Touchable>
  );
}

export function WeightsCard({ basket }: { basket: BasketDetail }): ReactElement {
  const { t } = useTranslation('ideas');
  const weights = basket.items.flatMap((item) => [Number(item.target_weight), Number(item.actual_weight)]);
  const fullBarWeight = Math.min(Math.max(...weights) * TRACK_SCALE, 1);
  const statusChip = basket.is_off_target ? (
    <Chip tone="warning" label={t('basket.offTarget')} />
  ) : (
    <Chip tone="gain" label={t('basket.onTarget')} />
  );

  return (
    <Card title={t('basket.weights')} accessory={Number(basket.value) > 0 && statusChip}>
      <RowGroup>
        {basket.items.map((item) => (
          <WeightRow key={item.symbol} item={item} fullBarWeight={fullBarWeight} />
        ))}
      </RowGroup>
    </Card>
  );
}
