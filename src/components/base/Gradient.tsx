import type { ReactElement } from 'react';

import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { GRADIENTS, type GradientName } from '@/constants/colors';

interface GradientProps extends ViewProps {
  name: GradientName;
}

export function Gradient({ name, className, children, ...viewProps }: GradientProps): ReactElement {
  return (
    <View className={twMerge('overflow-hidden', className)} {...viewProps}>
      <LinearGradient
        colors={GRADIENTS[name]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
