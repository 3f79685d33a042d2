import { useEffect, useEffectEvent } from 'react';

import { useNotificationPermission } from '@/hooks/settings/notificationPermission';
import type { AlertSummary } from '@/services/api/generated';

const NEW_ALERT_MAX_AGE_MS = 60_000;

/** Returns a function to call when an alert is created. It asks for permission unless the user has answered. */
export function usePermissionPrompt(): () => void {
  const { permission, requestPermission } = useNotificationPermission();
  return () => {
    if (permission === 'undetermined') void requestPermission();
  };
}

/** Asks once for an alert that a conversation has just created, and not for one in a conversation being reread. */
export function usePermissionPromptForNewAlert(alert: AlertSummary | null): void {
  const promptForPermission = useEffectEvent(usePermissionPrompt());
  const isPermissionKnown = useNotificationPermission().permission !== undefined;
  const createdAt = alert?.created_at;

  useEffect(() => {
    const isNewAlert = createdAt !== undefined && Date.now() - Date.parse(createdAt) < NEW_ALERT_MAX_AGE_MS;
    if (isNewAlert && isPermissionKnown) promptForPermission();
  }, [createdAt, isPermissionKnown]);
}
