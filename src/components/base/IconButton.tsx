import type { ReactElement } from 'react';

import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { circleClass: 'h-9 w-9', color: 'accent', size: 24 },
  circle: { circleClass: 'h-9 w-9 bg-card', color: 'accent', size: 21 },
  filled: { circleClass: 'h-9 w-9 bg-button', color: 'onButton', size: 21 },
  muted: { circleClass: 'h-[30px] w-[30px] bg-control', color: 'secondary', size: 18 },
} as const;

export interface IconAction extends Action {
  icon: IconName;
  disabled?: boolean;
}

interface IconButtonProps extends IconAction {
  variant?: keyof typeof VARIANTS;
  iconSize?: number;
  className?: string;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, variant = 'plain', iconSize, disabled = false, className } = props;
  const { circleClass, color, size } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={twMerge('h-11 w-11 items-center justify-center', disabled && 'opacity-40', className)}
    >
      <View className={twMerge('items-center justify-center rounded-full', circleClass)}>
        <Icon name={icon} size={iconSize ?? size} color={color} />
      </View>
    </Touchable>
  );
}
