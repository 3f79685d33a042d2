import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';

import { ErrorBoundary } from '@/components/global/ErrorBoundary';
import { OverlayProvider } from '@/components/global/OverlayProvider';
import { FONT_FILES } from '@/constants/fonts';
import { RootNavigator } from '@/navigation/RootNavigator';
import { createSession } from '@/services/api/createSession';
import type { DeviceServices } from '@/services/device/types';

import { AppProviders } from './AppProviders';

void SplashScreen.preventAutoHideAsync();

export interface AppProps {
  apiUrl: string;
  services: DeviceServices;
  /** Rendered after the screens, inside AppProviders. */
  children?: ReactNode;
}

/** Mounts with the first screen, after the offline cache is restored. */
function SplashScreenHider(): null {
  useEffect(() => SplashScreen.hide(), []);
  return null;
}

export function App({ apiUrl, services, children }: AppProps): ReactElement | null {
  const [session] = useState(() => createSession(apiUrl, services));
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const restoration = session.restore().then(() => setIsSessionRestored(true));
    // Android can recreate the activity, and with it App and its session, in the same JavaScript runtime.
    return () => void restoration.then(() => session.close());
  }, [session]);

  if (!isReady) return null;
  return (
    <AppProviders services={services} session={session}>
      <StatusBar style="auto" />
      <ErrorBoundary>
        <OverlayProvider>
          <RootNavigator />
        </OverlayProvider>
      </ErrorBoundary>
      <SplashScreenHider />
      {children}
    </AppProviders>
  );
}
