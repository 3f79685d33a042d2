import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { Text } from '@/components/base/Text';
import { ConnectionsSection } from '@/components/features/settings/ConnectionsSection';
import { NotificationsRow } from '@/components/features/settings/NotificationsRow';
import { SignOutRow } from '@/components/features/settings/SignOutRow';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { Screen } from '@/components/global/Screen';
import { useConnectionsQuery } from '@/hooks/brokers/connections';
import { useGoalsQuery } from '@/hooks/goals/goals';
import { useMeQuery } from '@/hooks/settings/me';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import type { TabScreenProps } from '@/navigation/types';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { appVersion } = useDeviceServices().system;
  const { data: user } = useMeQuery();
  const { data: goals = [] } = useGoalsQuery();
  const connectionsQuery = useConnectionsQuery();

  return (
    <Screen variant="tab" title={t('common:tabs.Settings')} onRefresh={connectionsQuery.refetch}>
      <OfflineBanner message={t('offline')} />
      <ConnectionsSection />
      <Section title={t('sections.preferences')}>
        <ListRow
          icon="cash-multiple"
          title={t('rows.currency')}
          value={user?.display_currency}
          hasChevron
          onPress={() => navigation.navigate('CurrencyPicker')}
        />
        <NotificationsRow />
        <ListRow
          icon="flag"
          title={t('rows.goals')}
          value={goals.length > 0 ? String(goals.length) : undefined}
          hasChevron
          onPress={() => navigation.navigate('Goals')}
        />
      </Section>
      <Section title={t('sections.account')}>
        <ListRow
          icon="email"
          title={t('rows.email')}
          value={user?.email}
          hasChevron
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          icon="receipt-text"
          title={t('rows.orders')}
          hasChevron
          onPress={() => navigation.navigate('Orders')}
        />
        <ListRow
          icon="gavel"
          title={t('rows.disclaimer')}
          hasChevron
          onPress={() => navigation.navigate('DisclaimerDetail')}
        />
        <SignOutRow />
      </Section>
      <Section>
        <ListRow
          icon="delete"
          isDestructive
          title={t('rows.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
      <Text variant="caption" className="pt-1 text-center">
        {t('version', { version: appVersion })}
      </Text>
    </Screen>
  );
}
