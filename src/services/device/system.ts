import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import type { System } from './types';

const APP_STORE_HOME_URL = 'https://apps.apple.com';

export const system: System = {
  appVersion: Constants.expoConfig?.version ?? '',
  openAppSettings: () => Linking.openSettings(),
  async openStoreListing() {
    const { ios, android } = Constants.expoConfig ?? {};
    // The App Store assigns appStoreUrl only once the listing exists.
    await Linking.openURL(
      Platform.select({ ios: ios?.appStoreUrl, android: android?.playStoreUrl }) ?? APP_STORE_HOME_URL,
    );
  },
};
