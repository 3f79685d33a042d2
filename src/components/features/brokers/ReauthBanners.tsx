import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/global/Banner';
import { useConnectionsQuery } from '@/hooks/brokers/connections';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { LinkedConnection } from '@/services/api/generated';

export function ReauthBanner({ connection }: { connection: LinkedConnection }): ReactElement {
  const { t } = useTranslation('brokers');
  const navigation = useAppNavigation();
  const { id, broker_id, broker_name, mode } = connection;

  return (
    <Banner
      tone="warning"
      title={t('reauth.title', { broker: broker_name })}
      message={t(`reauth.messages.${mode}`)}
      action={{
        label: t('reauth.action'),
        onPress: () => navigation.navigate('BrokerLogin', { brokerId: broker_id, mode, connectionId: id }),
      }}
    />
  );
}

/** Renders a banner for each connection that needs a new login. */
export function ReauthBanners(): ReactElement[] {
  const { data: connections = [] } = useConnectionsQuery();
  return connections
    .filter(({ status }) => status === 'needs_reauth')
    .map((connection) => <ReauthBanner key={connection.id} connection={connection} />);
}
