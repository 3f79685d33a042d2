import { type ReactElement, useEffect } from 'react';

import { View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { twMerge } from 'tailwind-merge';

import { useColors } from '@/hooks/useColors';

const PULSE_DURATION_MS = 900;
const PULSE_OPACITY = 0.5;

/** A pulsing placeholder, sized by its class name. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ className, style }: Pick<ViewProps, 'className' | 'style'>): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View aria-hidden className={twMerge('h-4 overflow-hidden rounded-card', className)} style={style}>
      <Animated.View style={[{ flex: 1, backgroundColor: colors.border }, pulseStyle]} />
    </View>
  );
}
