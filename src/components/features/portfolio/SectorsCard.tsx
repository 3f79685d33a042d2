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

import { AllocationDonut, getSliceColor } from './AllocationDonut';
import { formatWeight, getSliceName } from './labels';

const VIEWS = ['direct', 'lookThrough'] as const;

export function SectorsCard({ detail }: { detail: ConcentrationDetail }): ReactElement {
  const { t } = useTranslation('portfolio');
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const [view, setView] = useState<(typeof VIEWS)[number]>('direct');
  const isLookThrough = view === 'lookThrough';
  const { slices } = isLookThrough ? detail.look_through : detail.concentration;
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
      {slices.map((slice, index) => (
        <View
          key={slice.sector ?? slice.kind}
          accessible
          className="flex-row flex-wrap items-center justify-end gap-x-2"
        >
          <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: getSliceColor(colors, index) }} />
          <Text className={hasLargeText ? 'w-[90%] grow' : 'flex-1'}>
            {isLookThrough && slice.kind === 'funds' ? t('concentration.uncoveredSlice') : getSliceName(slice)}
          </Text>
          <Text variant="secondary" tabular>
            {formatCurrency(slice.value, detail.currency, { whole: true })}
          </Text>
          <Text variant="label" tabular className="min-w-[54px] text-right">
            {formatWeight(slice.weight)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
