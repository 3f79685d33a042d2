import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '@/components/base/Divider';
import { type IconAction, IconButton } from '@/components/base/IconButton';
import { Text } from '@/components/base/Text';
import { COMPACT_FONT_SCALE_LIMIT, HEADER_HEIGHT } from '@/constants/layout';

import { BlurBackground } from './BlurBackground';

const FADE_DURATION_MS = 150;
const BUTTON_WIDTH = 44;
const BAR_PADDING = 12;

export interface ScreenHeaderProps {
  title: string;
  /** `stack` has a back button, `modal` a close button, and `tab` a large title. */
  variant?: 'stack' | 'modal' | 'tab';
  actions?: IconAction[];
  /** Replaces the default of going back one screen. */
  onBack?: () => void;
}

function DismissButton({ variant, onBack }: Pick<ScreenHeaderProps, 'variant' | 'onBack'>): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!onBack && !navigation.canGoBack()) return null;
  const dismissScreen = onBack ?? navigation.goBack;
  if (variant === 'modal') return <IconButton icon="close" label={t('actions.close')} onPress={dismissScreen} />;
  return <IconButton icon="chevron-left" iconSize={34} label={t('actions.back')} onPress={dismissScreen} />;
}

/** Floats above the content. On a tab screen its bar appears only once the large title has scrolled away. */
export function ScreenHeader(props: ScreenHeaderProps & { isScrolled?: boolean }): ReactElement {
  const { title, variant = 'stack', actions = [], onBack, isScrolled = false } = props;
  const insets = useSafeAreaInsets();
  const isTab = variant === 'tab';
  const isBarVisible = !isTab || isScrolled;
  const barStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isBarVisible ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));

  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0 z-10" style={{ paddingTop: insets.top }}>
      <Animated.View pointerEvents={isBarVisible ? 'auto' : 'none'} style={[StyleSheet.absoluteFill, barStyle]}>
        <BlurBackground />
        <Divider className="mt-auto opacity-60" />
      </Animated.View>
      <View pointerEvents="box-none" className="flex-row items-center px-1" style={{ height: HEADER_HEIGHT }}>
        {!isTab && <DismissButton variant={variant} onBack={onBack} />}
        {isBarVisible && (
          <View
            pointerEvents="none"
            className="absolute inset-0 items-center justify-center"
            style={{ marginHorizontal: BAR_PADDING + BUTTON_WIDTH * Math.max(actions.length, 1) }}
          >
            <Text
              variant="figure"
              role={isTab ? undefined : 'heading'}
              aria-hidden={isTab}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {title}
            </Text>
          </View>
        )}
        <View className={isTab ? 'ml-auto flex-row pr-2' : 'ml-auto flex-row'}>
          {actions.map((action) => (
            <IconButton
              key={action.label}
              variant={isBarVisible ? 'plain' : 'circle'}
              iconSize={isTab ? 22 : undefined}
              {...action}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

export function LargeTitle({ title }: { title: string }): ReactElement {
  return (
    <View className="-mb-2 justify-center px-1" style={{ height: HEADER_HEIGHT }}>
      <Text variant="title" role="heading" numberOfLines={1}>
        {title}
      </Text>
    </View>
  );
}
