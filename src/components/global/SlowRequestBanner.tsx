import { type ReactElement, useEffect, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

export const SLOW_REQUEST_TIMEOUT_MS = 15_000;

/** Render it while a request that is safe to repeat is pending. It appears after SLOW_REQUEST_TIMEOUT_MS. */
export function SlowRequestBanner({ onRetry }: { onRetry: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (isSlow) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);

  function retryRequest(): void {
    setIsSlow(false);
    onRetry();
  }

  if (!isSlow) return null;
  return (
    <Banner
      icon="timer-sand"
      message={t('states.slow')}
      action={{ label: t('actions.tryAgain'), onPress: retryRequest }}
    />
  );
}
