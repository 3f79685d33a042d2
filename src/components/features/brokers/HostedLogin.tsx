import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { InlineIcon } from '@/components/base/Icon';
import { Text } from '@/components/base/Text';
import { SLOW_REQUEST_TIMEOUT_MS, SlowRequestBanner } from '@/components/global/SlowRequestBanner';
import { useCompleteBrokerLoginMutation, useStartBrokerLoginMutation } from '@/hooks/brokers/brokers';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { getErrorMessage } from '@/services/api/errors';
import type { LinkedConnection, StartBrokerLoginRequest } from '@/services/api/generated';

interface HostedLoginProps {
  request: StartBrokerLoginRequest;
  onSuccess: (connection: LinkedConnection) => void;
  onFailure: (message: string) => void;
}

function ProgressCover({ message, children }: { message: string; children?: ReactNode }): ReactElement {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <View className="absolute inset-0 items-center justify-center gap-4 bg-background px-4">
      <ActivityIndicator size="large" color={colors.accent} />
      <Text tone="secondary" className="text-center">
        {message}
      </Text>
      <View className="self-stretch">{children}</View>
    </View>
  );
}

/** Runs one login attempt from mount: gets the broker's page, shows it, and sends its callback to the server. */
export function HostedLogin({ request, onSuccess, onFailure }: HostedLoginProps): ReactElement {
  const { t } = useTranslation('brokers');
  const { HostedLoginView } = useDeviceServices();
  const start = useStartBrokerLoginMutation();
  const completion = useCompleteBrokerLoginMutation();
  const [isPageLoaded, setIsPageLoaded] = useState(false);
  const onError = (error: Error): void => onFailure(getErrorMessage(error));
  const completeLogin = (callbackUrl: string): void => completion.mutate(callbackUrl, { onSuccess, onError });
  const reportPageFailure = (): void => onFailure(t('login.pageFailed'));

  const startLogin = useEffectEvent(() => start.mutate(request, { onError }));
  useEffect(() => startLogin(), []);

  const isPageLoading = start.isSuccess && !isPageLoaded && completion.isIdle;
  const handlePageTimeout = useEffectEvent(reportPageFailure);
  useEffect(() => {
    if (!isPageLoading) return undefined;
    const timer = setTimeout(() => handlePageTimeout(), SLOW_REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isPageLoading]);

  if (!completion.isIdle) {
    return (
      <ProgressCover message={t('login.completing')}>
        <SlowRequestBanner onRetry={() => completeLogin(completion.variables)} />
      </ProgressCover>
    );
  }
  return (
    <>
      <View className="flex-row items-center justify-center gap-1.5 border-b border-border bg-bar px-4 py-2">
        <InlineIcon name="lock" size={14} color="gain" />
        <Text variant="caption" className="shrink">
          {t('login.privacy')}
        </Text>
      </View>
      <View className="flex-1">
        {start.isSuccess && (
          <HostedLoginView
            url={start.data.login_url}
            callbackUrl={start.data.redirect_url}
            onLoad={() => setIsPageLoaded(true)}
            onError={reportPageFailure}
            onCallback={completeLogin}
          />
        )}
        {!isPageLoaded && <ProgressCover message={t('login.opening')} />}
      </View>
    </>
  );
}
