import type { ReactElement } from 'react';

import { type StackNavigationOptions, createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import type { FeatureRoutes, RootStackParamList, RouteDefinition, ScreenName } from './types';

export const Stack = createStackNavigator<RootStackParamList>();

/** Returns the navigator's `screenOptions`, and a function that turns route definitions into its screens. */
export function useStackScreens() {
  const isMotionReduced = useReducedMotion();
  const motionOptions: StackNavigationOptions = isMotionReduced ? { animation: 'none' } : {};
  const modalOptions: StackNavigationOptions = {
    animation: 'slide_from_bottom',
    gestureEnabled: false,
    ...motionOptions,
  };
  const screenOptions: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 }, ...motionOptions };

  function renderScreens(routes: FeatureRoutes<RootStackParamList>): ReactElement[] {
    const entries = Object.entries(routes) as [ScreenName, RouteDefinition<ScreenName>][];
    return entries.map(([name, { component, isModal }]) => (
      <Stack.Screen key={name} name={name} component={component} options={isModal ? modalOptions : undefined} />
    ));
  }

  return { screenOptions, renderScreens };
}
