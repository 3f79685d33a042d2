import type { ReactElement, ReactNode } from 'react';

import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardHeaderProps {
  title: string;
  accessory?: ReactNode;
  onPress?: () => void;
}

export function CardHeader({ title, accessory, onPress }: CardHeaderProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const heading = (
    <Text variant="cardTitle" role="heading" className="shrink">
      {title}
    </Text>
  );
  return (
    <View className={hasLargeText ? 'items-start gap-2' : 'flex-row items-center justify-between gap-3'}>
      {onPress ? (
        <Touchable onPress={onPress} className="-my-2.5 max-w-full shrink grow flex-row items-center gap-0.5 py-2.5">
          {heading}
          <Icon name="chevron-right" color="secondary" />
        </Touchable>
      ) : (
        heading
      )}
      {accessory && <View>{accessory}</View>}
    </View>
  );
}

interface CardProps extends Partial<CardHeaderProps> {
  subtitle?: string;
  className?: string;
  children?: ReactNode;
}

/** `onPress` makes the header a button when there is a title, and the whole card otherwise. */
export function Card({ title, subtitle, accessory, onPress, className, children }: CardProps): ReactElement {
  const cardClass = twMerge('gap-3 rounded-card bg-card p-4', className);
  if (title === undefined && onPress) {
    return (
      <Touchable onPress={onPress} className={cardClass}>
        {children}
      </Touchable>
    );
  }
  return (
    <View className={cardClass}>
      {title !== undefined && (
        <View className="gap-1">
          <CardHeader title={title} accessory={accessory} onPress={onPress} />
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
      )}
      {children}
    </View>
  );
}
