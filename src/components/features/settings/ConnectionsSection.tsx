import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { SectionLabel } from '@/components/base/SectionLabel';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { Text } from '@/components/base/Text';
import { BrokerTile } from '@/components/features/brokers/BrokerTile';
import { ModeChip } from '@/components/features/brokers/ModeChip';
import { QueryState } from '@/components/global/QueryState';
import { formatAsOf } from '@/formatting/dates';
import { useConnectionsQuery } from '@/hooks/brokers/connections';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { LinkedConnection } from '@/services/api/generated';

function ConnectionRow({ connection }: { connection: LinkedConnection }): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { id, broker_name, mode, status, last_sync_at } = connection;
  const isActive = status === 'active';
  const syncText = last_sync_at
    ? t('connection.synced', { time: formatAsOf(last_sync_at) })
    : t('connection.neverSynced');

  return (
    <ListRow
      leading={<BrokerTile name={broker_name} />}
      title={broker_name}
      titleLines={2}
      subtitle={
        <Text variant="secondary" tone={isActive ? undefined : 'warning'}>
          {isActive ? syncText : t('connection.needsReauth')}
        </Text>
      }
      trailing={isActive && <ModeChip mode={mode} />}
      hasChevron={!isActive}
      onPress={() => navigation.navigate('ConnectionDetail', { connectionId: id })}
    />
  );
}

export function ConnectionsSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const connectionsQuery = useConnectionsQuery();

  return (
    <View>
      <SectionLabel title={t('sections.connections')} />
      <QueryState
        query={connectionsQuery}
        skeleton={<SkeletonRows count={2} />}
        errorMessage={t('connection.loadFailed')}
      >
        {(connections) => (
          <Section>
            {connections.map((connection) => (
              <ConnectionRow key={connection.id} connection={connection} />
            ))}
            <ListRow
              icon="plus"
              title={t('rows.connectBroker')}
              hasChevron
              onPress={() => navigation.navigate('ConnectBroker')}
            />
          </Section>
        )}
      </QueryState>
    </View>
  );
}
