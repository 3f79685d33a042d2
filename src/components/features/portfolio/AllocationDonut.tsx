import type { ReactElement } from 'react';

import { Text } from '@/components/base/Text';
import { Donut } from '@/components/charts/Donut';
import { type ThemeColors, useColors } from '@/hooks/useColors';
import type { AllocationSlice } from '@/services/api/generated';

import { formatWholePercent, getSliceName } from './labels';

/** Slices beyond the palette share its last color, the gray for "everything else". */
export function getSliceColor({ chartSeries, border }: ThemeColors, index: number): string {
  return chartSeries[Math.min(index, chartSeries.length - 1)] ?? border;
}

/** `slices` is ordered by value descending; the center names the first. */
export function AllocationDonut({ slices, size }: { slices: AllocationSlice[]; size?: number }): ReactElement {
  const colors = useColors();
  const [largestSlice] = slices;
  return (
    <Donut
      size={size}
      label={slices.map((slice) => `${getSliceName(slice)} ${formatWholePercent(slice.weight)}`).join(', ')}
      slices={slices.map(({ value }, index) => ({ value: Number(value), color: getSliceColor(colors, index) }))}
    >
      {largestSlice && (
        <>
          <Text variant="cardTitle" allowFontScaling={false}>
            {formatWholePercent(largestSlice.weight)}
          </Text>
          <Text
            variant="caption"
            allowFontScaling={false}
            numberOfLines={2}
            className="text-center text-[11px] leading-[13px]"
          >
            {getSliceName(largestSlice)}
          </Text>
        </>
      )}
    </Donut>
  );
}
