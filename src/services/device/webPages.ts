import { openBrowserAsync } from 'expo-web-browser';

const WEB_URL_PATTERN = /^https?:\/\//i;

/** Returns a press handler for a web address. A provider supplies `url`, so any other scheme gets no handler. */
export function createWebPageOpener(url: string | null | undefined): (() => void) | undefined {
  return url && WEB_URL_PATTERN.test(url) ? () => void openBrowserAsync(url) : undefined;
}
