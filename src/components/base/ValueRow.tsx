import type { ReactElement, ReactNode } from 'react';

import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: ReactNode;
  isTotal?: boolean;
}

export function ValueRow({ label, value, isTotal }: ValueRowProps): ReactElement {
  const variant = isTotal ? 'label' : 'body';
  const hasLargeText = useHasLargeText();
  return (
    <View
      accessible
      className={
        hasLargeText ? 'items-start py-2.5' : 'min-h-[44px] flex-row items-center justify-between gap-3 py-2.5'
      }
    >
      <Text variant={variant} tone={isTotal ? 'primary' : 'secondary'} className="shrink">
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text variant={variant} tabular className={hasLargeText ? undefined : 'max-w-[65%] text-right'}>
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}
