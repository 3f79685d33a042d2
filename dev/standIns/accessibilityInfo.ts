import { AccessibilityInfo } from 'react-native';

/** Adds the methods that react-native-web lacks. The preview has no screen reader to call. */
export function installAccessibilityInfo(): void {
  Object.assign(AccessibilityInfo, { announceForAccessibilityWithOptions: () => {}, sendAccessibilityEvent: () => {} });
}
