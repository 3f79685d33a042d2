import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { matchesQuery } from '@/formatting/search';
import { useConnectionsQuery } from '@/hooks/brokers/connections';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Broker } from '@/services/api/generated';

import { BrokerTile } from './BrokerTile';
import { ModeChip } from './ModeChip';

interface BrokerListProps {
  brokers: Broker[];
  query: string;
  onClearQuery: () => void;
  onSelect: (broker: Broker) => void;
}

export function BrokerList({ brokers, query, onClearQuery, onSelect }: BrokerListProps): ReactElement {
  const { t } = useTranslation('brokers');
  const isOnline = useIsOnline();
  const { data: connections = [] } = useConnectionsQuery();
  const matchingBrokers = brokers.filter(({ name }) => matchesQuery(name, query));

  if (matchingBrokers.length === 0) {
    return (
      <EmptyState
        icon="bank-off"
        title={t('connect.noMatchTitle')}
        message={t('connect.noMatch', { query: query.trim() })}
        action={{ label: t('connect.showAll'), onPress: onClearQuery }}
      />
    );
  }

  return (
    <Section title={t('connect.listTitle')}>
      {matchingBrokers.map((broker) => (
        <ListRow
          key={broker.id}
          className="py-3"
          leading={<BrokerTile name={broker.name} />}
          title={broker.name}
          titleLines={2}
          subtitle={connections.some(({ broker_id }) => broker_id === broker.id) && t('connect.alreadyLinked')}
          trailing={<ModeChip mode={broker.supports_trading ? 'trading' : 'read_only'} />}
          disabled={!isOnline}
          onPress={() => onSelect(broker)}
        />
      ))}
    </Section>
  );
}
