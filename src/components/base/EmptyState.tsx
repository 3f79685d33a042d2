import type { ReactElement, ReactNode } from 'react';

import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { type Action, Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: Action & { disabled?: boolean };
  secondaryAction?: Action;
  className?: string;
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  const { icon, illustration, title, message, action, secondaryAction, className } = props;
  return (
    <View className={twMerge('items-center gap-5 px-4 py-10', className)}>
      {illustration ?? (icon && <IconTile icon={icon} size="large" />)}
      <View className="gap-2">
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        <Text tone="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {action && (
        <View className="gap-2 self-stretch">
          <Button {...action} />
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}
