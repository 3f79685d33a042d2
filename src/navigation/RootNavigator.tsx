import type { ReactElement } from 'react';

import { useIsUpdateRequired } from '@/hooks/auth/appConfig';
import { useSessionState } from '@/hooks/auth/session';
import { useMeQuery } from '@/hooks/settings/me';
import { SessionLoadingScreen } from '@/screens/auth/SessionLoadingScreen';
import { UpdateRequiredScreen } from '@/screens/auth/UpdateRequiredScreen';

import { TabNavigator } from './TabNavigator';
import { signedInRoutes } from './routes';
import { disclaimerRoutes, signedOutRoutes } from './routes/auth';
import { Stack, useStackScreens } from './stack';
import type { FeatureRoutes, RootStackParamList } from './types';

export function RootNavigator(): ReactElement {
  const { screenOptions, renderScreens } = useStackScreens();
  const isUpdateRequired = useIsUpdateRequired();
  const isSignedIn = useSessionState().status === 'signedIn';
  const { data: user } = useMeQuery();

  function getRoutes(): FeatureRoutes<RootStackParamList> {
    if (!isSignedIn) return signedOutRoutes;
    if (!user?.disclaimer_accepted_at) return disclaimerRoutes;
    return { Tabs: { component: TabNavigator }, ...signedInRoutes };
  }

  if (isUpdateRequired) return <UpdateRequiredScreen />;
  if (isSignedIn && !user) return <SessionLoadingScreen />;
  return <Stack.Navigator screenOptions={screenOptions}>{renderScreens(getRoutes())}</Stack.Navigator>;
}
