import type { ReactElement } from 'react';

import { View } from 'react-native';

import { Skeleton } from '@/components/base/Skeleton';

import { PLOT_HEIGHT } from './LinePlot';

const AXIS_HEIGHT = 20;

/** As tall as a ComparisonChart, so that the card keeps its height when the data arrives. */
export function ChartSkeleton(): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row gap-4">
        <Skeleton className="h-[42px] w-16" />
        <Skeleton className="h-[42px] w-16" />
      </View>
      <Skeleton className="rounded-control" style={{ height: PLOT_HEIGHT + AXIS_HEIGHT }} />
    </View>
  );
}
