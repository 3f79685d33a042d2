import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/global/Banner';
import { useConnectionsQuery } from '@/hooks/brokers/connections';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { OrderBatchDetail } from '@/services/api/generated';

interface RestrictionBannerProps {
  restriction: OrderBatchDetail['restriction'];
  connectionId: string | null;
  brokerName: string;
}

/** Says why an account cannot trade, and leads to the screen that changes it. */
export function RestrictionBanner({
  restriction,
  connectionId,
  brokerName,
}: RestrictionBannerProps): ReactElement | null {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const connection = useConnectionsQuery().data?.find(({ id }) => id === connectionId);
  if (!restriction) return null;

  const createAction = () => {
    if (!connection || restriction === 'connection_removed') return undefined;
    const onPress = () =>
      restriction === 'connection_read_only'
        ? navigation.navigate('EnableTrading', { connectionId: connection.id })
        : navigation.navigate('BrokerLogin', {
            brokerId: connection.broker_id,
            mode: connection.mode,
            connectionId: connection.id,
          });
    return { label: t(`restrictions.${restriction}.action`), onPress };
  };

  return (
    <Banner
      tone="warning"
      title={t(`restrictions.${restriction}.title`, { broker: brokerName })}
      message={t(`restrictions.${restriction}.message`, { broker: brokerName })}
      action={createAction()}
    />
  );
}
