import type { ReactElement } from 'react';

import { View } from 'react-native';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

export function SkeletonRows({ count = 3, className }: { count?: number; className?: string }): ReactElement {
  return (
    <Card className={className}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-1">
          <Skeleton className="h-[38px] w-[38px] rounded-[11px]" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
          <Skeleton className="h-3.5 w-14" />
        </View>
      ))}
    </Card>
  );
}
