import { useEffect } from 'react';

import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useNotificationPermission } from '@/hooks/settings/notificationPermission';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { registerPushToken } from '@/services/api/generated';
import type { PushToken } from '@/services/device/types';

const REGISTRATION_QUERY_KEY = ['pushRegistration'];

/** Registers the device once notifications are allowed. As a query, a failure is retried on focus and reconnection. */
function usePushRegistration(): void {
  const { notifications } = useDeviceServices();
  const { permission } = useNotificationPermission();
  const queryClient = useQueryClient();

  useQuery({
    queryKey: REGISTRATION_QUERY_KEY,
    queryFn: async () => {
      const pushToken = await notifications.getPushToken();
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

/** Every notification announces a change on the server: a trigger, a recap, new drafts or a fill. */
function useRefetchOnNotification(): void {
  const { notifications } = useDeviceServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      notifications.addReceivedListener(() => {
        void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== REGISTRATION_QUERY_KEY[0] });
      }),
    [notifications, queryClient],
  );
}

/** Mounted once while the user is signed in. */
export function usePushNotifications(): void {
  usePushRegistration();
  useRefetchOnNotification();
}
