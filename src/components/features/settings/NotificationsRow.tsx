import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/base/ListRow';
import { useNotificationPermission } from '@/hooks/settings/notificationPermission';
import { useDeviceServices } from '@/hooks/useDeviceServices';

/** The system prompts only once. After that, the permission changes in system settings. */
export function NotificationsRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { system } = useDeviceServices();
  const { permission, requestPermission } = useNotificationPermission();

  return (
    <ListRow
      icon="bell"
      title={t('rows.notifications')}
      value={permission && t(`notifications.${permission}`)}
      hasChevron
      onPress={() => (permission === 'undetermined' ? requestPermission() : system.openAppSettings())}
    />
  );
}
