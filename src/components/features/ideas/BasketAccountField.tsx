import type { ReactElement } from 'react';

import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/base/Note';
import { Section } from '@/components/base/Section';
import { Banner } from '@/components/global/Banner';
import type { BasketDetail, LinkedAccount } from '@/services/api/generated';

import { AccountRow } from './AccountRow';
import type { BasketFormValues } from './basketFormValues';

export function BasketAccountField({
  basket,
  accounts,
}: {
  basket?: BasketDetail;
  accounts: LinkedAccount[];
}): ReactElement {
  const { t } = useTranslation('ideas');
  const { values, setValues } = useFormikContext<BasketFormValues>();
  if (accounts.length === 0) return <Note icon="bank">{t('editor.noAccounts')}</Note>;

  const isMoving = basket?.account && basket.account.id !== values.accountId;
  const selectAccount = (accountId: string) =>
    void setValues({ ...values, accountId, items: values.items.map((item) => ({ ...item, shares: null })) });

  return (
    <>
      <Section title={t('account.label')}>
        <AccountRow accounts={accounts} accountId={values.accountId} onChange={selectAccount} />
      </Section>
      {isMoving && (
        <Banner tone="warning" message={t(basket.plan ? 'editor.accountChangeWithPlan' : 'editor.accountChange')} />
      )}
    </>
  );
}
