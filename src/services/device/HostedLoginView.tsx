import { type ReactElement, useEffect, useRef, useState } from 'react';

import { BackHandler } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';

import type { DeviceServices, HostedLoginViewProps } from './types';

/** The view loads HTTPS pages and pages under `apiUrl`, which is plain HTTP in development only. */
export function createHostedLoginView(apiUrl: string): DeviceServices['HostedLoginView'] {
  const allowedPrefixes = ['https://', `${apiUrl}/`, 'about:'];
  const isAllowedUrl = (url: string): boolean => allowedPrefixes.some((prefix) => url.startsWith(prefix));

  return function HostedLoginView({
    url,
    callbackUrl,
    onCallback,
    onLoad,
    onError,
  }: HostedLoginViewProps): ReactElement {
    const webViewRef = useRef<WebView>(null);
    const [canGoBack, setCanGoBack] = useState(false);

    // Android's back button leaves the login only from its first page.
    useEffect(() => {
      if (!canGoBack) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        webViewRef.current?.goBack();
        return true;
      });
      return () => subscription.remove();
    }, [canGoBack]);

    function handleLoadRequest(request: ShouldStartLoadRequest): boolean {
      if (!request.url.startsWith(callbackUrl)) return isAllowedUrl(request.url);
      onCallback(request.url);
      return false;
    }

    return (
      <WebView
        ref={webViewRef}
        // Android does not call onShouldStartLoadWithRequest for the first page.
        source={{ uri: isAllowedUrl(url) ? url : 'about:blank' }}
        // A URL outside this list would be passed to the system browser instead of handleLoadRequest.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={handleLoadRequest}
        onLoad={isAllowedUrl(url) ? onLoad : onError}
        // Android starts to load the callback URL, and fails, if handleLoadRequest takes over 250 ms to respond.
        onError={({ nativeEvent }) => {
          if (!nativeEvent.url?.startsWith(callbackUrl)) onError();
        }}
        onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
        setSupportMultipleWindows={false}
        incognito
      />
    );
  };
}
