import type { ReactElement } from 'react';

import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/base/Icon';
import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

import { BlurBackground } from './BlurBackground';

export function useTabBarOptions(): BottomTabNavigationOptions {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.secondary,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 14 },
    tabBarStyle: { position: 'absolute', height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
    tabBarBackground: () => <BlurBackground />,
  };
}

export function createTabIcon(name: IconName): (props: { focused: boolean }) => ReactElement {
  return function TabIcon({ focused }) {
    return <Icon name={name} size={25} color={focused ? 'accent' : 'secondary'} />;
  };
}
