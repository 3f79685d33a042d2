import { WebView } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';

import type { DeviceServices, HostedLoginViewProps } from './types';

/** The view loads HTTPS pages and pages under `apiUrl`, which is plain HTTP in development only. */
export function createHostedLoginView(apiUrl: string): DeviceServices['HostedLoginView'] {
  const allowedPrefixes = ['https://', `${apiUrl}/`, 'about:'];
  const isAllowedUrl = (url: string) => allowedPrefixes.some((prefix) => url.startsWith(prefix));

  return function HostedLoginView({ url, callbackUrl, onCallback, onLoad, onError }: HostedLoginViewProps) {
    function handleLoadRequest(request: ShouldStartLoadRequest): boolean {
      if (!request.url.startsWith(callbackUrl)) return isAllowedUrl(request.url);
      onCallback(request.url);
      return false;
    }

    return (
      <WebView
        // Android does not call onShouldStartLoadWithRequest for the first page.
        source={{ uri: isAllowedUrl(url) ? url : 'about:blank' }}
        // A URL outside this list would be passed to the system browser instead of handleLoadRequest.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={handleLoadRequest}
        onLoad={isAllowedUrl(url) ? onLoad : onError}
        onError={onError}
        setSupportMultipleWindows={false}
        incognito
      />
    );
  };
}
