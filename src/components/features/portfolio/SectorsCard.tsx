import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/base/Card';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { Text } from '@/components/base/Text';
import { formatCurrency } from '@/formatting/numbers';
import { useColors } from '@/hooks/useColors';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { ConcentrationDetail } from '@/services/api/generated';

import { AllocationDonut } from './AllocationDonut';
import { type AllocationView, type NamedSlice, buildColoredSlices } from './allocation';
import { formatWeight } from './labels';

const VIEWS: AllocationView[] = ['direct', 'lookThrough'];

/** A row without a `color` is a part of the row above it. */
function LegendRow({ slice, color, currency }: { slice: NamedSlice; color?: string; currency: string }): ReactElement {
  const hasLargeText = useHasLargeText();
  const isPart = color === undefined;
  return (
    <View accessible className="flex-row flex-wrap items-center justify-end gap-x-2">
      <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: color }} />
      <Text variant={isPart ? 'secondary' : 'body'} className={hasLargeText ? 'w-[90%] grow' : 'flex-1'}>
        {slice.name}
      </Text>
      <Text variant="secondary" tabular>
        {formatCurrency(slice.value, currency, { whole: true })}
      </Text>
      <Text variant={isPart ? 'secondary' : 'label'} tabular className="min-w-[54px] text-right">
        {formatWeight(slice.weight)}
      </Text>
    </View>
  );
}

export function SectorsCard({ detail }: { detail: ConcentrationDetail }): ReactElement {
  const { t } = useTranslation('portfolio');
  const { chartSeries } = useColors();
  const [view, setView] = useState<AllocationView>('direct');
  const allocation = view === 'direct' ? detail.concentration : detail.look_through;
  const slices = buildColoredSlices(allocation.slices, view, chartSeries);
  return (
    <Card title={t('concentration.sectors')}>
      {detail.look_through.as_of !== null && (
        <SegmentedControl
          label={t('concentration.view.label')}
          options={VIEWS.map((value) => ({ value, label: t(`concentration.view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      <View className="items-center py-1">
        <AllocationDonut slices={slices} size={148} />
      </View>
      {slices.map((slice) => (
        <View key={slice.name} className="gap-1.5">
          <LegendRow slice={slice} color={slice.color} currency={detail.currency} />
          {slice.parts.map((part) => (
            <LegendRow key={part.name} slice={part} currency={detail.currency} />
          ))}
        </View>
      ))}
    </Card>
  );
}
