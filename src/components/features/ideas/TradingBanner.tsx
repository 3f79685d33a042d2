import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { RestrictionBanner } from '@/components/features/orders/RestrictionBanner';
import { Banner } from '@/components/global/Banner';
import type { LinkedAccount } from '@/services/api/generated';

/** Says why `account` cannot trade, and renders nothing if it can. */
export function TradingBanner({ account }: { account: LinkedAccount }): ReactElement | null {
  const { t } = useTranslation('ideas');
  const needsReauth = account.connection_status === 'needs_reauth';
  if (account.can_trade) return null;
  if (!account.supports_trading && !needsReauth) {
    return (
      <Banner
        icon="eye"
        title={t('account.readOnlyTitle', { broker: account.broker_name })}
        message={t('account.readOnly')}
      />
    );
  }
  return (
    <RestrictionBanner
      restriction={needsReauth ? 'connection_needs_reauth' : 'connection_read_only'}
      connectionId={account.connection_id}
      brokerName={account.broker_name}
    />
  );
}
