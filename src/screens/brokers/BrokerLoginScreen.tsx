import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { HostedLogin } from '@/components/features/brokers/HostedLogin';
import { FixedScreen } from '@/components/global/FixedScreen';
import { useToast } from '@/components/global/Toast';
import { useBrokerName } from '@/hooks/brokers/brokers';
import type { ScreenProps } from '@/navigation/types';
import type { LinkedConnection } from '@/services/api/generated';

export function BrokerLoginScreen({ navigation, route }: ScreenProps<'BrokerLogin'>): ReactElement {
  const { brokerId, mode, connectionId } = route.params;
  const { t } = useTranslation(['brokers', 'common']);
  const showToast = useToast();
  const brokerName = useBrokerName(brokerId);
  const [failureMessage, setFailureMessage] = useState<string>();

  function handleSuccess(connection: LinkedConnection): void {
    if (!connectionId) return navigation.replace('LinkedAccounts', { connectionId: connection.id });
    const outcome = connection.mode === mode ? mode : 'tradingRefused';
    showToast({ message: t(`login.outcomes.${outcome}`, { broker: connection.broker_name }) });
    navigation.goBack();
  }

  function handleFailure(message: string): void {
    if (connectionId) return setFailureMessage(message);
    navigation.popTo('ConnectBroker', { failedLogin: { brokerId, mode, message } });
  }

  return (
    <FixedScreen variant="modal" title={brokerName}>
      {failureMessage ? (
        <EmptyState
          className="flex-1 justify-center px-8"
          icon="link-variant-off"
          title={t('login.failedTitle')}
          message={failureMessage}
          action={{ label: t('common:actions.tryAgain'), onPress: () => setFailureMessage(undefined) }}
          secondaryAction={{ label: t('login.notNow'), onPress: navigation.goBack }}
        />
      ) : (
        <HostedLogin
          request={{ broker_id: brokerId, mode, connection_id: connectionId }}
          onSuccess={handleSuccess}
          onFailure={handleFailure}
        />
      )}
    </FixedScreen>
  );
}
