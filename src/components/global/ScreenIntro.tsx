import type { ReactElement, ReactNode } from 'react';

import { View } from 'react-native';

import type { IconName } from '@/components/base/Icon';
import { IconTile } from '@/components/base/IconTile';
import { Text } from '@/components/base/Text';
import type { Tint } from '@/constants/colors';

interface ScreenIntroProps {
  icon: IconName;
  tint?: Tint;
  title: string;
  children: ReactNode;
}

export function ScreenIntro({ icon, tint, title, children }: ScreenIntroProps): ReactElement {
  return (
    <View className="gap-1.5 px-1 pb-2 pt-4">
      <IconTile icon={icon} tint={tint} size="large" className="mb-2.5" />
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text tone="secondary">{children}</Text>
    </View>
  );
}
