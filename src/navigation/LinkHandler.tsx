import { useEffect, useEffectEvent, useRef } from 'react';

import { type NavigationContainerRefWithCurrent, getStateFromPath, useLinkTo } from '@react-navigation/native';
import { Linking } from 'react-native';

import { useDeviceServices } from '@/hooks/useDeviceServices';
import type { PushNotification } from '@/services/device/types';

import { LINK_PREFIX, linkingOptions } from './linkingOptions';
import type { RootStackParamList } from './types';

/** Returns the path of a link to one of the app's screens, or null for any other URL. */
function getScreenPath(link: string | null): string | null {
  if (!link?.startsWith(LINK_PREFIX)) return null;
  const path = link.replace(LINK_PREFIX, '/');
  return getStateFromPath(path, linkingOptions.config) ? path : null;
}

interface LinkHandlerProps {
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>;
}

/** Opens the latest link from the system or from a tapped notification, as soon as the signed-in screens exist. */
export function LinkHandler({ navigationRef }: LinkHandlerProps): null {
  const { notifications, crashReporter } = useDeviceServices();
  const linkTo = useLinkTo();
  const pendingPathRef = useRef<string>(null);

  const openPendingPath = useEffectEvent(() => {
    const path = pendingPathRef.current;
    const hasSignedInScreens = navigationRef.isReady() && navigationRef.getRootState()?.routeNames.includes('Tabs');
    if (!path || !hasSignedInScreens) return;
    pendingPathRef.current = null;
    linkTo(path);
  });

  // On Android, the redirect that ends an Apple or Google sign-in also arrives here, and names no screen.
  const handleLink = useEffectEvent((link: string | null) => {
    pendingPathRef.current = getScreenPath(link) ?? pendingPathRef.current;
    openPendingPath();
  });

  const handleNotification = useEffectEvent(({ link }: PushNotification) => {
    // A newer server can link to a screen that this version lacks.
    if (link && !getScreenPath(link)) crashReporter.reportError(new Error(`No screen matches the link ${link}`));
    handleLink(link);
  });

  useEffect(() => {
    void Linking.getInitialURL().then((url) => handleLink(url));
    const subscription = Linking.addEventListener('url', ({ url }) => handleLink(url));
    return () => subscription.remove();
  }, []);
  useEffect(() => notifications.addOpenedListener((notification) => handleNotification(notification)), [notifications]);
  useEffect(() => navigationRef.addListener('state', () => openPendingPath()), [navigationRef]);

  return null;
}
