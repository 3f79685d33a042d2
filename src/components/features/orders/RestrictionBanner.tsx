import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/base/Button';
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

  function createAction(): Action | undefined {
    if (!connection || restriction === 'connection_removed') return undefined;
    const { id, broker_id: brokerId, mode } = connection;
    if (restriction === 'connection_read_only') {
      return {
        label: t('restrictions.connection_read_only.action'),
        onPress: () => navigation.navigate('EnableTrading', { connectionId: id }),
      };
    }
    return {
      label: t('restrictions.connection_needs_reauth.action'),
      onPress: () => navigation.navigate('BrokerLogin', { brokerId, mode, connectionId: id }),
    };
  }

  return (
    <Banner
      tone="warning"
      title={t(`restrictions.${restriction}.title`, { broker: brokerName })}
      message={t(`restrictions.${restriction}.message`, { broker: brokerName })}
      action={createAction()}
    />
  );
}
