import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { SkeletonCard } from '@/components/base/SkeletonCard';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { OrderForm } from '@/components/features/orders/OrderForm';
import { createInitialValues } from '@/components/features/orders/orderFormValues';
import { QueryState } from '@/components/global/QueryState';
import { Screen } from '@/components/global/Screen';
import { useOrderContextQuery } from '@/hooks/orders/orders';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { OrderContext } from '@/services/api/generated';

function OrderUnavailable({ context }: { context: OrderContext }): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const navigation = useAppNavigation();
  const closeAction = { label: t('common:actions.close'), onPress: navigation.goBack };
  const [firstOption] = context.accounts;
  if (!firstOption) {
    const action = { label: t('form.noAccount.action'), onPress: () => navigation.replace('ConnectBroker') };
    return (
      <EmptyState icon="bank" title={t('form.noAccount.title')} message={t('form.noAccount.message')} action={action} />
    );
  }
  const reason = context.name === null ? 'unknownSymbol' : 'readOnlyBroker';
  const values = { symbol: context.symbol, broker: firstOption.account.broker_name };
  return (
    <EmptyState
      icon="eye"
      title={t(`form.${reason}.title`, values)}
      message={t(`form.${reason}.message`, values)}
      action={closeAction}
    />
  );
}

export function OrderFormScreen({ route }: ScreenProps<'OrderForm'>): ReactElement {
  const { t } = useTranslation('orders');
  const query = useOrderContextQuery(route.params.symbol);
  const context = query.data;
  const options = context?.accounts.filter(({ account }) => account.supports_trading) ?? [];
  const [firstOption, ...otherOptions] = options;

  if (context?.name && firstOption) {
    return (
      <OrderForm
        context={context}
        options={[firstOption, ...otherOptions]}
        initialValues={createInitialValues(route.params, options)}
      />
    );
  }
  return (
    <Screen variant="modal" title={t('form.title')}>
      <QueryState
        query={query}
        skeleton={
          <>
            <SkeletonRows count={1} />
            <SkeletonCard height={220} />
          </>
        }
      >
        {(loadedContext) => <OrderUnavailable context={loadedContext} />}
      </QueryState>
    </Screen>
  );
}
