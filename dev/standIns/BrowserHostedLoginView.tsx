import { type ReactElement, useEffect } from 'react';

import type { HostedLoginViewProps } from '@/services/device/types';

/** A page cannot intercept an iframe's navigation, so the fake broker's page posts its redirect as a message. */
export function BrowserHostedLoginView({ url, callbackUrl, onCallback, onLoad }: HostedLoginViewProps): ReactElement {
  useEffect(() => {
    function handleMessage({ origin, data }: MessageEvent): void {
      const isRedirect = origin === new URL(url).origin && data?.type === 'hosted-login-redirect';
      if (isRedirect && data.url.startsWith(callbackUrl)) onCallback(data.url);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [url, callbackUrl, onCallback]);

  return <iframe title="Broker sign-in" src={url} onLoad={onLoad} style={{ flex: 1, border: 0 }} />;
}
