import Constants from 'expo-constants';

export interface BuildSettings {
  apiUrl: string;
  bugsnagApiKey?: string;
  appleClientId?: string;
  googleIosClientId?: string;
  googleAndroidClientId?: string;
}

/** Reads the `extra` section of app.config.ts. */
export function readBuildSettings(): BuildSettings {
  const { apiUrl, ...optionalSettings }: Partial<BuildSettings> = Constants.expoConfig?.extra ?? {};
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must be an https:// URL when the app is built, got ${apiUrl}`);
  }
  return { apiUrl, ...optionalSettings };
}
