import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { QueryState } from '@/components/global/QueryState';
import { Screen } from '@/components/global/Screen';
import { ScreenIntro } from '@/components/global/ScreenIntro';
import { useConnectionsQuery } from '@/hooks/brokers/connections';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/types';
import type { LinkedConnection } from '@/services/api/generated';

const POINTS = [
  { key: 'confirmation', icon: 'fingerprint', tint: 'indigo' },
  { key: 'custody', icon: 'bank', tint: 'teal' },
  { key: 'risk', icon: 'chart-line-variant', tint: 'amber' },
  { key: 'control', icon: 'link-variant-off', tint: 'gray' },
] as const;

/** For a connection that is missing, already trades or cannot trade. */
function ConsentNotNeeded({
  connection,
  onClose,
}: {
  connection?: LinkedConnection;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const linkedKey = connection?.supports_trading ? 'enableTrading.enabled' : 'form.readOnlyBroker';
  const key = connection ? linkedKey : 'enableTrading.missing';
  return (
    <EmptyState
      icon={key === 'enableTrading.enabled' ? 'check-bold' : 'eye'}
      title={t(`${key}.title`)}
      message={t(`${key}.message`, { broker: connection?.broker_name ?? '' })}
      action={{ label: t('common:actions.done'), onPress: onClose }}
    />
  );
}

export function EnableTradingScreen({ navigation, route }: ScreenProps<'EnableTrading'>): ReactElement {
  const { t } = useTranslation('orders');
  const isOnline = useIsOnline();
  const query = useConnectionsQuery();
  const { connectionId } = route.params;
  const connection = query.data?.find(({ id }) => id === connectionId);

  if (!connection?.supports_trading || connection.mode === 'trading') {
    return (
      <Screen variant="modal" title={t('enableTrading.title')}>
        <QueryState query={query} skeleton={<SkeletonRows count={POINTS.length} />}>
          {() => <ConsentNotNeeded connection={connection} onClose={navigation.goBack} />}
        </QueryState>
      </Screen>
    );
  }

  const broker = connection.broker_name;
  const openHostedLogin = (): void =>
    navigation.navigate('BrokerLogin', { brokerId: connection.broker_id, mode: 'trading', connectionId });
  return (
    <Screen
      variant="modal"
      title={t('enableTrading.title')}
      footer={
        <View className="gap-1">
          <Button label={t('enableTrading.continue', { broker })} disabled={!isOnline} onPress={openHostedLogin} />
          <Button variant="plain" label={t('enableTrading.decline')} onPress={navigation.goBack} />
        </View>
      }
    >
      <OfflineBanner message={t('enableTrading.offline')} />
      <ScreenIntro icon="swap-horizontal" title={t('enableTrading.heading')}>
        {t('enableTrading.message', { broker })}
      </ScreenIntro>
      <Section>
        {POINTS.map(({ key, icon, tint }) => (
          <ListRow
            key={key}
            className="items-start py-3"
            leading={<IconTile icon={icon} tint={tint} />}
            title={t(`enableTrading.points.${key}.title`)}
            titleLines={0}
            subtitle={t(`enableTrading.points.${key}.text`)}
          />
        ))}
      </Section>
    </Screen>
  );
}
