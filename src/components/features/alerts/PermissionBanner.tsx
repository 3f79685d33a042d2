import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/global/Banner';
import { useNotificationPermission } from '@/hooks/settings/notificationPermission';
import { useDeviceServices } from '@/hooks/useDeviceServices';

/** Before the first alert, an undetermined permission shows no banner: creating that alert requests it. */
export function PermissionBanner({ hasAlerts }: { hasAlerts: boolean }): ReactElement | null {
  const { t } = useTranslation('alerts');
  const { system } = useDeviceServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  if (permission === 'undetermined' && !hasAlerts) return null;

  const enableNotifications = (): void =>
    void (permission === 'denied' ? system.openAppSettings() : requestPermission());
  return (
    <Banner
      tone="warning"
      icon="bell-off"
      title={t('permission.title')}
      message={t('permission.message')}
      action={{ label: t(`permission.${permission}`), onPress: enableNotifications }}
    />
  );
}
