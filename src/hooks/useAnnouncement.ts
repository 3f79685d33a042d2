import { useEffect } from 'react';

import { AccessibilityInfo } from 'react-native';

/** Queued, so that the errors of several fields do not interrupt each other. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Has the screen reader speak `message` when it appears or changes. `aria-live` does nothing on iOS. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
