import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.plainstake.app';
const BRAND_COLOR = '#3434DB';
const DARK_ACCENT_COLOR = '#979AFF';

// docs/deployment.md describes the environment variables.
const config: ExpoConfig = {
  name: 'Plainstake',
  slug: 'plainstake',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  scheme: 'plainstake',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: process.env.BUILD_NUMBER ?? '1',
    appStoreUrl: process.env.APP_STORE_URL,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Google returns from sign-in to this scheme. On iOS, Expo registers it by itself.
    scheme: APPLICATION_ID,
    versionCode: Number(process.env.BUILD_NUMBER ?? '1'),
    playStoreUrl: `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // Keeps the offline cache out of backups. On iOS, AsyncStorage excludes itself.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' }],
    ['expo-local-authentication', { faceIDPermission: 'Plainstake uses Face ID to confirm your orders.' }],
    // Its backup rules also keep the offline cache out of Android's device-to-device transfer, which ignores allowBackup.
    'expo-secure-store',
    'expo-font',
    // The app is in English only. Android would otherwise mirror it on a phone set to a right-to-left language.
    ['expo-localization', { supportsRTL: false }],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['./plugins/withAndroidAccentColor', { light: BRAND_COLOR, dark: DARK_ACCENT_COLOR }],
  ],
  extra: {
    apiUrl: process.env.API_URL?.replace(/\/$/, ''),
    bugsnagApiKey: process.env.BUGSNAG_API_KEY,
    appleClientId: process.env.APPLE_CLIENT_ID,
    googleIosClientId: process.env.GOOGLE_IOS_CLIENT_ID,
    googleAndroidClientId: process.env.GOOGLE_ANDROID_CLIENT_ID,
  },
};

export default config;
