import type { ReactElement } from 'react';

import { type StackNavigationOptions, createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PAGE_MARGIN } from '@/constants/layout';

import type { FeatureRoutes, RootStackParamList, RouteDefinition, ScreenName } from './types';

export const Stack = createStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  // The default turns the back swipe off together with the animation.
  gestureEnabled: Platform.OS === 'ios',
  // Ends where a card's content starts, so that scrubbing a chart from its left end does not go back.
  gestureResponseDistance: 2 * PAGE_MARGIN,
};
const MODAL_OPTIONS: StackNavigationOptions = { animation: 'slide_from_bottom', gestureEnabled: false };

interface StackScreens {
  screenOptions: StackNavigationOptions;
  renderScreens: (routes: FeatureRoutes<RootStackParamList>) => ReactElement[];
}

/** Returns the navigator's `screenOptions`, and a function that turns route definitions into its screens. */
export function useStackScreens(): StackScreens {
  const motionOptions: StackNavigationOptions = useReducedMotion() ? { animation: 'none' } : {};
  const modalOptions = { ...MODAL_OPTIONS, ...motionOptions };

  function renderScreens(routes: FeatureRoutes<RootStackParamList>): ReactElement[] {
    const entries = Object.entries(routes) as [ScreenName, RouteDefinition<ScreenName>][];
    return entries.map(([name, { component, isModal }]) => (
      <Stack.Screen key={name} name={name} component={component} options={isModal ? modalOptions : undefined} />
    ));
  }

  return { screenOptions: { ...SCREEN_OPTIONS, ...motionOptions }, renderScreens };
}
