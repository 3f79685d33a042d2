import type { ReactElement } from 'react';

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useColors';
import { useFontScale } from '@/hooks/useFontScale';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'accent' }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

/** An icon in a line of text, which follows the system text size. */
export function InlineIcon({ size, ...iconProps }: IconProps & { size: number }): ReactElement {
  return <Icon size={size * useFontScale()} {...iconProps} />;
}
