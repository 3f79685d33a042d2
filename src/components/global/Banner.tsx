import type { ReactElement } from 'react';

import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { Action } from '@/components/base/Button';
import { type IconName, InlineIcon } from '@/components/base/Icon';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const TONES = {
  info: { backgroundClass: 'bg-accent-soft', color: 'accent', defaultIcon: 'information' },
  warning: { backgroundClass: 'bg-warning-soft', color: 'warning', defaultIcon: 'alert' },
  error: { backgroundClass: 'bg-loss-soft', color: 'loss', defaultIcon: 'alert-circle' },
} as const;

interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
  className?: string;
}

export function Banner({ tone = 'info', icon, title, message, action, className }: BannerProps): ReactElement {
  const { backgroundClass, color, defaultIcon } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View
      aria-live={isError ? undefined : 'polite'}
      className={twMerge('flex-row gap-2 rounded-control px-3 py-2.5', backgroundClass, className)}
    >
      <InlineIcon name={icon ?? defaultIcon} size={18} color={color} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="secondary" tone={color} className="font-semibold">
            {title}
          </Text>
        ) : null}
        <Text
          variant="secondary"
          tone={color}
          role={isError ? 'alert' : undefined}
          className={title ? undefined : 'font-medium'}
        >
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            className="-my-2.5 min-h-[44px] flex-row items-center self-start py-2.5"
          >
            <Text variant="secondary" tone={color} className="shrink font-bold">
              {action.label}
            </Text>
            <InlineIcon name="chevron-right" size={18} color={color} />
          </Touchable>
        )}
      </View>
    </View>
  );
}
