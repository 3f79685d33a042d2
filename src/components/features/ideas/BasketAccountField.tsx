import type { ReactElement } from 'react';

import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/base/Note';
import { Section } from '@/components/base/Section';
import { AccountRow } from '@/components/features/orders/AccountRow';
import { Banner } from '@/components/global/Banner';
import type { BasketDetail, LinkedAccount } from '@/services/api/generated';

import type { BasketFormValues } from './basketFormValues';
import { toAccountOption } from './basketText';

export function BasketAccountField({
  basket,
  accounts,
}: {
  basket?: BasketDetail;
  accounts: LinkedAccount[];
}): ReactElement {
  const { t } = useTranslation(['ideas', 'orders']);
  const { values, setValues } = useFormikContext<BasketFormValues>();
  if (accounts.length === 0) return <Note icon="bank">{t('editor.noAccounts')}</Note>;

  const isMoving = basket?.account && basket.account.id !== values.accountId;
  const selectAccount = (accountId: string): void =>
    void setValues({ ...values, accountId, items: values.items.map((item) => ({ ...item, shares: null })) });

  return (
    <>
      <Section title={t('orders:account.label')}>
        <AccountRow options={accounts.map(toAccountOption)} accountId={values.accountId} onChange={selectAccount} />
      </Section>
      {isMoving && (
        <Banner tone="warning" message={t(basket.plan ? 'editor.accountChangeWithPlan' : 'editor.accountChange')} />
      )}
    </>
  );
}
