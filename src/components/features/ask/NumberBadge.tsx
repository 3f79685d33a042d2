import type { ReactElement } from 'react';

import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from '@/components/base/Text';

/** The number of a reasoning step or a source. A source row has its number in its own label. */
export function NumberBadge({ number, className }: { number: number; className?: string }): ReactElement {
  return (
    <View
      aria-hidden
      className={twMerge('h-[22px] w-[22px] items-center justify-center rounded-full bg-accent-soft', className)}
    >
      <Text
        variant="caption"
        tone="accent"
        allowFontScaling={false}
        className="text-[11px] font-semibold leading-[14px]"
      >
        {number}
      </Text>
    </View>
  );
}
