import type { ReactElement } from 'react';

import { Pressable, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

export function Touchable({ className, ...pressableProps }: PressableProps): ReactElement {
  return <Pressable role="button" className={twMerge('active:opacity-60', className)} {...pressableProps} />;
}
