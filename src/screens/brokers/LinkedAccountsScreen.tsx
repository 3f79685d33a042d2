import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { AccountList } from '@/components/features/brokers/AccountList';
import { ConnectionState } from '@/components/features/brokers/ConnectionState';
import { Screen } from '@/components/global/Screen';
import { ScreenIntro } from '@/components/global/ScreenIntro';
import type { ScreenProps } from '@/navigation/types';

// ConnectBroker and this screen.
const LINKING_SCREEN_COUNT = 2;

export function LinkedAccountsScreen({ navigation, route }: ScreenProps<'LinkedAccounts'>): ReactElement {
  const { t } = useTranslation('brokers');
  const entryRoute = navigation.getState().routes.at(-LINKING_SCREEN_COUNT - 1);
  // A stack screen, such as a goal with unsaved input, is resumed rather than closed.
  const hasScreenToResume = entryRoute !== undefined && entryRoute.name !== 'Tabs';

  function finishLinking(): void {
    if (hasScreenToResume) navigation.pop(LINKING_SCREEN_COUNT);
    else navigation.popTo('Tabs', { screen: 'Portfolio' });
  }

  const footer = (
    <>
      <Button label={t(hasScreenToResume ? 'linked.resume' : 'linked.viewPortfolio')} onPress={finishLinking} />
      <Button variant="plain" label={t('linked.connectAnother')} onPress={() => navigation.popTo('ConnectBroker')} />
    </>
  );

  return (
    <Screen variant="modal" title={t('linked.title')} footer={footer} onBack={finishLinking}>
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
