import type { ReactElement } from 'react';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

export function SkeletonCard({ height = 120 }: { height?: number }): ReactElement {
  return (
    <Card>
      <Skeleton className="h-5 w-2/5" />
      <Skeleton className="rounded-control" style={{ height }} />
    </Card>
  );
}
