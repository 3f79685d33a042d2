import type { ReactElement, ReactNode } from 'react';

import { SkeletonRows } from '@/components/base/SkeletonRows';
import { type Query, QueryState } from '@/components/global/QueryState';
import { Screen } from '@/components/global/Screen';

interface PendingScreenProps {
  title: string;
  variant?: 'stack' | 'modal';
  query: Query<unknown>;
  skeleton?: ReactNode;
}

/** Stands in for a screen while its query is loading, has failed or is paused offline. */
export function PendingScreen({
  query,
  skeleton = <SkeletonRows count={4} />,
  ...screenProps
}: PendingScreenProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <QueryState query={query} skeleton={skeleton}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
