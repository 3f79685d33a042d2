import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/base/FormField';
import { BasketAccountField } from '@/components/features/ideas/BasketAccountField';
import { BasketForm } from '@/components/features/ideas/BasketForm';
import { BasketLoader } from '@/components/features/ideas/BasketLoader';
import { ItemFields } from '@/components/features/ideas/ItemFields';
import { PendingScreen } from '@/components/features/ideas/PendingScreen';
import { WeightTotal } from '@/components/features/ideas/WeightTotal';
import { chooseDefaultAccount } from '@/components/features/ideas/accountChoice';
import { EMPTY_DRAFT, toBasketValues } from '@/components/features/ideas/basketFormValues';
import { useAccountsQuery } from '@/hooks/brokers/accounts';
import type { ScreenProps } from '@/navigation/types';
import type { BasketDetail } from '@/services/api/generated';

export function BasketEditorScreen({ route }: ScreenProps<'BasketEditor'>): ReactElement {
  const { basketId, draft = EMPTY_DRAFT, addedItem } = route.params ?? {};
  const { t } = useTranslation('ideas');
  const accountsQuery = useAccountsQuery();
  const accounts = accountsQuery.data;
  const title = t(basketId ? 'editor.editTitle' : 'editor.newTitle');
  if (!accounts) return <PendingScreen variant="modal" title={title} query={accountsQuery} />;

  const renderForm = (basket?: BasketDetail): ReactElement => (
    <BasketForm
      title={title}
      basket={basket}
      initialValues={toBasketValues(basket ?? draft, (basket?.account ?? chooseDefaultAccount(accounts))?.id ?? null)}
      summary={<WeightTotal />}
    >
      <FormField name="name" label={t('editor.name')} placeholder={t('editor.namePlaceholder')} />
      <ItemFields addedItem={addedItem} />
      <BasketAccountField basket={basket} accounts={accounts} />
    </BasketForm>
  );

  if (!basketId) return renderForm();
  return (
    <BasketLoader basketId={basketId} variant="modal" title={title}>
      {renderForm}
    </BasketLoader>
  );
}
