import type { ReactElement } from 'react';

import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';

import { applyOpacity } from '@/constants/colors';
import { useColors, useScheme } from '@/hooks/useColors';

// Android draws no blur here, so its bars are opaque to keep their text legible.
const BAR_OPACITY = Platform.OS === 'android' ? 1 : 0.8;

/** Fills its parent with the frosted surface of the header and the tab bar. */
export function BlurBackground(): ReactElement {
  const backgroundColor = applyOpacity(useColors().bar, BAR_OPACITY);
  return (
    <BlurView tint={useScheme()} intensity={60} style={StyleSheet.absoluteFill}>
      <View className="flex-1" style={{ backgroundColor }} />
    </BlurView>
  );
}
