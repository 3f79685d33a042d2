import { useEffect } from 'react';

import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes. `aria-live` does nothing on iOS. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    // Queued, so that the errors of several fields do not interrupt each other.
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
