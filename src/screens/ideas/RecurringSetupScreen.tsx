import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { BasketAccountLoader } from '@/components/features/ideas/BasketAccountLoader';
import { PlanForm } from '@/components/features/ideas/PlanForm';
import { PlanUnavailableScreen } from '@/components/features/ideas/PlanUnavailableScreen';
import { useAccountsQuery } from '@/hooks/brokers/accounts';
import type { ScreenProps } from '@/navigation/types';
import type { BasketDetail, LinkedAccount } from '@/services/api/generated';

function PlanSetup({ basket, account }: { basket: BasketDetail; account: LinkedAccount }): ReactElement {
  const { data: linkedAccounts = [account] } = useAccountsQuery();
  // A basket with shares has to invest in the account that holds them.
  const accounts = basket.has_holdings ? [account] : linkedAccounts;
  if (!basket.plan && !accounts.some(({ supports_trading }) => supports_trading)) {
    return <PlanUnavailableScreen basketId={basket.id} broker={account.broker_name} />;
  }
  const hasOtherAccounts = accounts.length < linkedAccounts.length;
  return <PlanForm basket={basket} basketAccount={account} accounts={accounts} hasOtherAccounts={hasOtherAccounts} />;
}

export function RecurringSetupScreen({ route }: ScreenProps<'RecurringSetup'>): ReactElement {
  const { t } = useTranslation('ideas');
  return (
    <BasketAccountLoader basketId={route.params.basketId} title={t('plan.title')}>
      {(basket, account) => <PlanSetup basket={basket} account={account} />}
    </BasketAccountLoader>
  );
}
