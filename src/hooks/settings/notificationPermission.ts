import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDeviceServices } from '@/hooks/useDeviceServices';
import type { NotificationPermission } from '@/services/device/types';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<NotificationPermission>;
}

/** The permission is read again on each return to the foreground, because it can change in system settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useDeviceServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    meta: { isPersisted: false },
  });

  async function requestPermission(): Promise<NotificationPermission> {
    const newPermission = await notifications.requestPermission();
    queryClient.setQueryData(QUERY_KEY, newPermission);
    return newPermission;
  }

  return { permission, requestPermission };
}
