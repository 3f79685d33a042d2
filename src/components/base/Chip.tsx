import type { ReactElement } from 'react';

import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { type IconName, InlineIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  accent: { backgroundClass: 'bg-accent-soft', color: 'accent' },
  neutral: { backgroundClass: 'bg-control', color: 'secondary' },
  warning: { backgroundClass: 'bg-warning-soft', color: 'warning' },
  gain: { backgroundClass: 'bg-gain-soft', color: 'gain' },
  loss: { backgroundClass: 'bg-loss-soft', color: 'loss' },
} as const;

export type ChipTone = keyof typeof TONES;

interface ChipProps {
  label: string;
  tone?: ChipTone;
  icon?: IconName;
  onPress?: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, tone = 'accent', icon, onPress, disabled, accessibilityLabel, className } = props;
  const { backgroundClass, color } = TONES[tone];
  const pill = (
    <View
      className={twMerge(
        'flex-row items-center gap-1 rounded-full px-2.5 py-1',
        backgroundClass,
        !onPress && className,
      )}
    >
      {icon && <InlineIcon name={icon} size={15} color={color} />}
      <Text variant="caption" tone={color} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={disabled}
      onPress={() => onPress()}
      className={twMerge('-my-2.5 py-2.5', disabled && 'opacity-40', className)}
    >
      {pill}
    </Touchable>
  );
}
