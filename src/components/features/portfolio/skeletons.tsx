import type { ReactElement } from 'react';

import { View } from 'react-native';

import { Card } from '@/components/base/Card';
import { Skeleton } from '@/components/base/Skeleton';
import { SkeletonCard } from '@/components/base/SkeletonCard';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { ChartSkeleton } from '@/components/charts/ChartSkeleton';

function HeadlineSkeleton(): ReactElement {
  return (
    <View className="gap-2 px-1 pb-1">
      <Skeleton className="h-10 w-3/5" />
      <Skeleton className="w-2/5" />
    </View>
  );
}

/** An amount, a chart and a list: the shape of Portfolio, a holding and a research page. */
export function ChartScreenSkeleton(): ReactElement {
  return (
    <>
      <HeadlineSkeleton />
      <Card>
        <ChartSkeleton />
        <Skeleton className="h-9" />
      </Card>
      <SkeletonRows count={4} />
    </>
  );
}

export function DetailSkeleton(): ReactElement {
  return (
    <>
      <HeadlineSkeleton />
      <SkeletonCard height={120} />
      <SkeletonRows count={4} />
    </>
  );
}
