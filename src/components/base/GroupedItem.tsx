import type { ReactElement, ReactNode } from 'react';

import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Divider } from './Divider';

interface GroupedItemProps {
  isFirst: boolean;
  isLast: boolean;
  className?: string;
  children: ReactNode;
}

/** One row of a Section, for virtualized lists whose rows cannot share a parent. */
export function GroupedItem({ isFirst, isLast, className, children }: GroupedItemProps): ReactElement {
  return (
    <View
      className={twMerge(
        'overflow-hidden bg-card px-4',
        isFirst && 'rounded-t-card',
        isLast && 'rounded-b-card',
        className,
      )}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}
