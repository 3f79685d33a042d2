import type { ReactElement } from 'react';

import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { type IconName, InlineIcon } from './Icon';
import { Text } from './Text';

interface NoteProps {
  icon?: IconName;
  className?: string;
  children: string;
}

export function Note({ icon = 'information', className, children }: NoteProps): ReactElement {
  return (
    <View className={twMerge('flex-row gap-2 px-1', className)}>
      <InlineIcon name={icon} size={17} color="secondary" />
      <Text variant="secondary" className="flex-1">
        {children}
      </Text>
    </View>
  );
}
