import type { ReactElement } from 'react';

import { Text } from '@/components/base/Text';
import { Donut } from '@/components/charts/Donut';

import type { ColoredSlice } from './allocation';
import { formatWholePercent } from './labels';

/** `slices` starts with the largest, which the center names. */
export function AllocationDonut({ slices, size }: { slices: ColoredSlice[]; size?: number }): ReactElement {
  const [largestSlice] = slices;
  const summary = slices.map(({ name, weight }) => `${name} ${formatWholePercent(weight)}`).join(', ');
  return (
    <Donut size={size} label={summary} slices={slices}>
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
            {largestSlice.name}
          </Text>
        </>
      )}
    </Donut>
  );
}
