import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { AccountList } from '@/components/features/brokers/AccountList';
import { ConnectionState } from '@/components/features/brokers/ConnectionState';
import { Screen } from '@/components/global/Screen';
import { ScreenIntro } from '@/components/global/ScreenIntro';
import type { ScreenProps } from '@/navigation/types';

export function LinkedAccountsScreen({ navigation, route }: ScreenProps<'LinkedAccounts'>): ReactElement {
  const { t } = useTranslation('brokers');
  const openPortfolio = () => navigation.popTo('Tabs', { screen: 'Portfolio' });

  const footer = (
    <>
      <Button label={t('linked.viewPortfolio')} onPress={openPortfolio} />
      <Button variant="plain" label={t('linked.connectAnother')} onPress={() => navigation.popTo('ConnectBroker')} />
    </>
  );

  return (
    <Screen variant="modal" title={t('linked.title')} footer={footer} onBack={openPortfolio}>
      <ConnectionState connectionId={route.params.connectionId}>
        {({ broker_name, mode, accounts }) => (
          <>
            <ScreenIntro icon="check-bold" tint="teal" title={t('linked.heading', { broker: broker_name })}>
              {t(`linked.${mode}`)}
            </ScreenIntro>
            <AccountList accounts={accounts} />
          </>
        )}
      </ConnectionState>
    </Screen>
  );
}
