import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface ErrorStateProps {
  message?: string;
  icon?: IconName;
  onRetry?: () => void;
  className?: string;
}

export function ErrorState(props: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const { message = t('states.failed'), icon = 'alert-circle-outline', onRetry, className } = props;
  useAnnouncement(message);
  return (
    <View className={twMerge('items-center gap-3 rounded-card bg-card px-4 py-6', className)}>
      <IconTile icon={icon} tint="gray" />
      <Text tone="secondary" role="alert" className="text-center">
        {message}
      </Text>
      {onRetry && (
        <Button variant="secondary" label={t('actions.tryAgain')} onPress={onRetry} className="min-h-[44px] px-6" />
      )}
    </View>
  );
}
