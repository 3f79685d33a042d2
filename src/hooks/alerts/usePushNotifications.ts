import { useEffect } from 'react';

import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/hooks/auth/session';
import { useNotificationPermission } from '@/hooks/settings/notificationPermission';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { LINK_PREFIX, useOpenLink } from '@/navigation/linking';
import { registerPushToken } from '@/services/api/generated';
import type { PushToken } from '@/services/device/types';

const REGISTRATION_QUERY_KEY = ['pushRegistration'];

/** Registers the device once notifications are allowed. As a query, a failure is retried on focus and reconnection. */
function usePushRegistration(): void {
  const { notifications } = useDeviceServices();
  const { permission } = useNotificationPermission();
  const session = useSession();
  const queryClient = useQueryClient();

  useQuery({
    queryKey: REGISTRATION_QUERY_KEY,
    queryFn: async () => {
      const pushToken = await notifications.getPushToken();
      session.setPushToken(pushToken.token);
      await registerPushToken({ body: pushToken });
      return pushToken;
    },
    enabled: permission === 'granted',
    staleTime: Infinity,
    meta: { isPersisted: false },
  });

  useEffect(
    () =>
      notifications.addTokenListener(({ token }) => {
        // getPushToken also calls this listener, so registering again for an unchanged token would never end.
        const registeredToken = queryClient.getQueryData<PushToken>(REGISTRATION_QUERY_KEY)?.token;
        if (registeredToken === undefined || registeredToken === token) return;
        void queryClient.resetQueries({ queryKey: REGISTRATION_QUERY_KEY });
      }),
    [notifications, queryClient],
  );
}

/** Keeps the device registered, and opens the screen of a tapped notification. Mounted once while signed in. */
export function usePushNotifications(): void {
  const { notifications } = useDeviceServices();
  const queryClient = useQueryClient();
  const openLink = useOpenLink();
  usePushRegistration();

  useEffect(() => {
    // Every notification announces a change on the server: a trigger, a recap, new drafts or a fill.
    const refetchServerData = () =>
      void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== REGISTRATION_QUERY_KEY[0] });
    const removeReceivedListener = notifications.addReceivedListener(refetchServerData);
    const removeOpenedListener = notifications.addOpenedListener(({ link }) => {
      refetchServerData();
      if (link?.startsWith(LINK_PREFIX)) openLink(link);
    });
    return () => {
      removeReceivedListener();
      removeOpenedListener();
    };
  }, [notifications, openLink, queryClient]);
}
