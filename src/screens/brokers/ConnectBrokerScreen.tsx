import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { PointRow } from '@/components/base/PointRow';
import { SearchField } from '@/components/base/SearchField';
import { Section } from '@/components/base/Section';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { AccessSheet } from '@/components/features/brokers/AccessSheet';
import { BrokerList } from '@/components/features/brokers/BrokerList';
import type { ConnectionMode } from '@/components/features/brokers/ModeChip';
import { Banner } from '@/components/global/Banner';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { QueryState } from '@/components/global/QueryState';
import { Screen } from '@/components/global/Screen';
import { useBrokerName, useBrokersQuery } from '@/hooks/brokers/brokers';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ScreenProps } from '@/navigation/types';
import type { Broker } from '@/services/api/generated';

export function ConnectBrokerScreen({ navigation, route }: ScreenProps<'ConnectBroker'>): ReactElement {
  const { t } = useTranslation(['brokers', 'common']);
  const failedLogin = route.params?.failedLogin;
  const failedBrokerName = useBrokerName(failedLogin?.brokerId);
  const brokersQuery = useBrokersQuery();
  const accessSheet = useDisclosure();
  const [query, setQuery] = useState('');
  const [selectedBroker, setSelectedBroker] = useState<Broker>();

  function openLogin(brokerId: string, mode: ConnectionMode): void {
    accessSheet.close();
    navigation.setParams({ failedLogin: undefined });
    navigation.navigate('BrokerLogin', { brokerId, mode });
  }

  function selectBroker(broker: Broker): void {
    if (!broker.supports_trading) return openLogin(broker.id, 'read_only');
    setSelectedBroker(broker);
    accessSheet.open();
  }

  // In the footer, because the list may be scrolled when the user comes back from the login.
  const failureFooter = failedLogin && (
    <>
      <Banner
        tone="error"
        title={t('connect.failedTitle', { broker: failedBrokerName })}
        message={failedLogin.message}
      />
      <Button label={t('common:actions.tryAgain')} onPress={() => openLogin(failedLogin.brokerId, failedLogin.mode)} />
    </>
  );

  return (
    <Screen variant="modal" title={t('connect.title')} footer={failureFooter}>
      <OfflineBanner message={t('connect.offline')} />
      <Section>
        <PointRow icon="shield-check" title={t('connect.assuranceTitle')} text={t('connect.assurance')} />
      </Section>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('connect.search')} />
      <QueryState query={brokersQuery} skeleton={<SkeletonRows count={7} />} errorMessage={t('connect.loadFailed')}>
        {(brokers) => (
          <BrokerList brokers={brokers} query={query} onClearQuery={() => setQuery('')} onSelect={selectBroker} />
        )}
      </QueryState>
      {selectedBroker && (
        <AccessSheet
          isOpen={accessSheet.isOpen}
          title={selectedBroker.name}
          onClose={accessSheet.close}
          onContinue={(mode) => openLogin(selectedBroker.id, mode)}
        />
      )}
    </Screen>
  );
}
