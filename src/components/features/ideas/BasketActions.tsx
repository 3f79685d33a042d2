import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/base/Button';
import { useAccountsQuery } from '@/hooks/brokers/accounts';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { BasketDetail } from '@/services/api/generated';

function AccountButton({ basketId }: { basketId: string }): ReactElement {
  const { t } = useTranslation(['ideas', 'orders']);
  const navigation = useAppNavigation();
  const { data: accounts } = useAccountsQuery();
  return accounts?.length === 0 ? (
    <Button label={t('account.connect')} onPress={() => navigation.navigate('ConnectBroker')} />
  ) : (
    <Button label={t('orders:account.choose')} onPress={() => navigation.navigate('BasketEditor', { basketId })} />
  );
}

export function BasketActions({ basket }: { basket: BasketDetail }): ReactElement {
  const { t } = useTranslation('ideas');
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const params = { basketId: basket.id };
  if (!basket.account) return <AccountButton basketId={basket.id} />;

  return (
    <View className={hasLargeText ? 'gap-2' : 'flex-row gap-3'}>
      {basket.has_holdings ? (
        <Button
          icon="scale-balance"
          label={t('basket.rebalance')}
          className="grow"
          onPress={() => navigation.navigate('Rebalance', params)}
        />
      ) : (
        <Button label={t('basket.invest')} className="grow" onPress={() => navigation.navigate('Invest', params)} />
      )}
      <Button
        variant="secondary"
        icon="repeat"
        label={t('basket.recurring')}
        className="grow"
        onPress={() => navigation.navigate('RecurringSetup', params)}
      />
    </View>
  );
}
