import type { ReactElement } from 'react';

import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={twMerge('h-px bg-border', className)} />;
}
