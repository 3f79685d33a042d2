import type { ReactElement } from 'react';

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { Tint } from '@/constants/colors';
import { useTintColors } from '@/hooks/useColors';

import type { IconName } from './Icon';

const SIZES = {
  medium: { tileClass: 'h-[38px] w-[38px] rounded-[11px]', iconSize: 21 },
  large: { tileClass: 'h-14 w-14 rounded-card', iconSize: 30 },
};

interface IconTileProps {
  icon: IconName;
  tint?: Tint;
  size?: keyof typeof SIZES;
  className?: string;
}

export function IconTile({ icon, tint = 'indigo', size = 'medium', className }: IconTileProps): ReactElement {
  const { background, foreground } = useTintColors(tint);
  const { tileClass, iconSize } = SIZES[size];
  return (
    <View
      aria-hidden
      className={twMerge('items-center justify-center', tileClass, className)}
      style={{ backgroundColor: background }}
    >
      <MaterialCommunityIcons name={icon} size={iconSize} color={foreground} />
    </View>
  );
}
