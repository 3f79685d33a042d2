import { type ReactElement, type ReactNode, useEffect } from 'react';

import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SystemUI from 'expo-system-ui';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { SessionContext } from '@/hooks/auth/session';
import { DeviceServicesContext } from '@/hooks/useDeviceServices';
import { useNavigationTheme } from '@/hooks/useNavigationTheme';

import '@/i18n';

import { LinkHandler } from '@/navigation/LinkHandler';
import { linkingOptions } from '@/navigation/linkingOptions';
import type { RootStackParamList } from '@/navigation/types';
import type { Session } from '@/services/api/session';
import type { DeviceServices } from '@/services/device/types';

interface AppProvidersProps {
  services: DeviceServices;
  session: Session;
  children: ReactNode;
}

export function AppProviders({ services, session, children }: AppProvidersProps): ReactElement {
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();

  // The root view shows behind screen transitions and the keyboard.
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme.colors.background]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceServicesContext value={services}>
            <SessionContext value={session}>
              <QueryClientProvider client={session.queryClient}>
                <NavigationContainer ref={navigationRef} theme={theme} linking={linkingOptions}>
                  {children}
                  <LinkHandler navigationRef={navigationRef} />
                </NavigationContainer>
              </QueryClientProvider>
            </SessionContext>
          </DeviceServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
