import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { Text } from '@/components/base/Text';
import { ValueRow } from '@/components/base/ValueRow';
import { AccountList } from '@/components/features/brokers/AccountList';
import { ConnectionState } from '@/components/features/brokers/ConnectionState';
import { ModeChip } from '@/components/features/brokers/ModeChip';
import { ReauthBanner } from '@/components/features/brokers/ReauthBanners';
import { RemoveConnectionSheet } from '@/components/features/settings/RemoveConnectionSheet';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { Screen } from '@/components/global/Screen';
import { useToast } from '@/components/global/Toast';
import { formatAsOf } from '@/formatting/dates';
import { useConnectionQuery } from '@/hooks/brokers/connections';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { LinkedConnection } from '@/services/api/generated';

function ConnectionDetail({ connection }: { connection: LinkedConnection }): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const removalSheet = useDisclosure();
  const { id: connectionId, broker_id: brokerId, broker_name, mode, status, last_sync_at } = connection;

  function handleRemoved(): void {
    removalSheet.close();
    showToast({ message: t('removal.done', { broker: broker_name }) });
    navigation.goBack();
  }

  return (
    <>
      {status === 'needs_reauth' && <ReauthBanner connection={connection} />}
      <Section>
        <ValueRow
          label={t('connection.status')}
          value={
            <Text variant="label" tone={status === 'active' ? 'gain' : 'warning'}>
              {t(`connection.statuses.${status}`)}
            </Text>
          }
        />
        <ValueRow label={t('connection.access')} value={<ModeChip mode={mode} />} />
        <ValueRow
          label={t('connection.lastSync')}
          value={last_sync_at ? formatAsOf(last_sync_at) : t('connection.never')}
        />
      </Section>
      <AccountList accounts={connection.accounts} />
      <Section>
        {connection.supports_trading && mode === 'read_only' && (
          <ListRow
            icon="swap-horizontal-bold"
            title={t('connection.enableTrading')}
            hasChevron
            disabled={!isOnline}
            onPress={() => navigation.navigate('EnableTrading', { connectionId })}
          />
        )}
        <ListRow
          icon="refresh"
          title={t('connection.reconnect')}
          hasChevron
          disabled={!isOnline}
          onPress={() => navigation.navigate('BrokerLogin', { brokerId, mode, connectionId })}
        />
      </Section>
      <Section>
        <ListRow
          icon="link-variant-off"
          isDestructive
          title={t('connection.remove')}
          disabled={!isOnline}
          onPress={removalSheet.open}
        />
      </Section>
      <RemoveConnectionSheet
        isOpen={removalSheet.isOpen}
        connection={connection}
        onRemoved={handleRemoved}
        onClose={removalSheet.close}
      />
    </>
  );
}

export function ConnectionDetailScreen({ route }: ScreenProps<'ConnectionDetail'>): ReactElement {
  const { connectionId } = route.params;
  const { t } = useTranslation('settings');
  const query = useConnectionQuery(connectionId);

  return (
    <Screen title={query.data?.broker_name ?? t('connection.fallbackTitle')} onRefresh={query.refetch}>
      <OfflineBanner message={t('offline')} />
      <ConnectionState connectionId={connectionId}>
        {(connection) => <ConnectionDetail connection={connection} />}
      </ConnectionState>
    </Screen>
  );
}
