import type { ReactElement, ReactNode } from 'react';

import { type AccessibilityProps, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LAYOUTS = {
  inline: { contentClass: 'flex-1 flex-row items-center gap-3', textClass: 'flex-1 gap-0.5' },
  /** Moves `trailing` below the text if it would leave the text too little width. */
  wrapping: {
    contentClass: 'flex-1 flex-row flex-wrap items-center justify-end gap-x-3',
    textClass: 'grow basis-row-title gap-0.5',
  },
  stacked: { contentClass: 'flex-1 items-start gap-1', textClass: 'gap-0.5 self-stretch' },
};

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** A plain icon before a regular-weight title, as in a settings list. */
  icon?: IconName;
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  /** When defined, the row is a radio button with a check mark. */
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  /** The title's line limit; 0 removes it. */
  titleLines?: number;
  className?: string;
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  leading,
  icon,
  value,
  trailing,
  onPress,
  hasChevron,
  isSelected,
  isDestructive,
  disabled,
  titleLines = 1,
  className,
  children,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const inlineLayout = trailing ? LAYOUTS.wrapping : LAYOUTS.inline;
  const layout = hasLargeText ? LAYOUTS.stacked : inlineLayout;
  const rowClass = twMerge('min-h-[50px] flex-row items-center gap-3 py-2.5', disabled && 'opacity-40', className);
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'loss' : 'accent'} />}
      <View className={layout.contentClass}>
        <View className={layout.textClass}>
          <Text
            variant="label"
            tone={isDestructive ? 'loss' : 'primary'}
            numberOfLines={hasLargeText ? undefined : titleLines}
            className={icon && 'font-normal text-[16px] leading-[21px]'}
          >
            {title}
          </Text>
          {typeof subtitle === 'string' ? <Text variant="secondary">{subtitle}</Text> : subtitle}
          {children}
        </View>
        {value !== undefined && (
          <Text
            tone="secondary"
            numberOfLines={hasLargeText ? undefined : 1}
            className={hasLargeText ? 'max-w-full' : 'max-w-[62%]'}
          >
            {value}
          </Text>
        )}
        {trailing}
      </View>
      {isSelected && <Icon name="check" />}
      {hasChevron && (
        <View className="-mx-1">
          <Icon name="chevron-right" size={20} color="secondary" />
        </View>
      )}
    </>
  );

  if (!onPress) {
    // A screen reader offers accessibility actions only on a row that it reads as one element.
    const hasActions = accessibilityProps.accessibilityActions !== undefined;
    return (
      <View accessible={hasActions} className={rowClass} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      className={rowClass}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}
