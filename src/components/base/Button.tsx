import type { ReactElement } from 'react';

import { ActivityIndicator } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useColors } from '@/hooks/useColors';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { containerClass: 'bg-button', tone: 'onButton' },
  secondary: { containerClass: 'bg-accent-soft', tone: 'accent' },
  outline: { containerClass: 'border border-border bg-card', tone: 'primary' },
  plain: { containerClass: 'min-h-[44px]', tone: 'accent' },
  danger: { containerClass: 'bg-danger', tone: 'onButton' },
} as const;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  /** An element is for a logo, which keeps its own colors. */
  icon?: IconName | ReactElement;
  isLoading?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, isLoading = false, disabled = false, className } = props;
  const { containerClass, tone } = VARIANTS[variant];
  const colors = useColors();
  // At large text sizes the label needs the icon's width.
  const hasLargeText = useHasLargeText();
  const iconElement = typeof icon === 'string' ? !hasLargeText && <Icon name={icon} size={20} color={tone} /> : icon;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={twMerge(
        'min-h-[50px] flex-row items-center justify-center gap-2 rounded-control px-3 py-2',
        containerClass,
        disabled && 'opacity-40',
        className,
      )}
    >
      {isLoading ? <ActivityIndicator color={colors[tone]} /> : iconElement}
      <Text variant="label" tone={tone} className="shrink text-center text-[16px] leading-[21px]">
        {label}
      </Text>
    </Touchable>
  );
}
