import { type ReactElement, useState } from 'react';

import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { AmountFormField } from '@/components/base/AmountFormField';
import { Button } from '@/components/base/Button';
import { FormField } from '@/components/base/FormField';
import { Banner } from '@/components/global/Banner';
import { DiscardChangesSheet } from '@/components/global/DiscardChangesSheet';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { Screen } from '@/components/global/Screen';
import { useSaveGoalMutation } from '@/hooks/goals/goals';
import { useDisplayCurrency } from '@/hooks/settings/me';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';
import type { GoalProgress, LinkedAccount } from '@/services/api/generated';

import { DeleteGoalSection } from './DeleteGoalSection';
import { GoalAccountsField } from './GoalAccountsField';
import { GoalDateField } from './GoalDateField';
import { type GoalFormValues, getGoalValues, getNewGoalValues, goalSchema, toGoalRequest } from './goalForm';

interface GoalEditorProps {
  title: string;
  goal?: GoalProgress;
  otherGoals: GoalProgress[];
  accounts: LinkedAccount[];
}

export function GoalEditor({ title, goal, otherGoals, accounts }: GoalEditorProps): ReactElement {
  const { t } = useTranslation('goals');
  const isOnline = useIsOnline();
  const displayCurrency = useDisplayCurrency();
  const saving = useSaveGoalMutation(goal?.id);
  const [initialValues] = useState(() => (goal ? getGoalValues(goal) : getNewGoalValues(accounts.map(({ id }) => id))));
  const formik = useFormik({ initialValues, validationSchema: goalSchema, onSubmit: saveGoal });
  const guard = useDiscardGuard(formik.dirty);
  const currency = goal?.currency ?? displayCurrency;

  function saveGoal(values: GoalFormValues): void {
    saving.mutate(toGoalRequest(values), { onSuccess: guard.closeScreen });
  }

  const footer = (
    <>
      {saving.isError && <Banner tone="error" message={getErrorMessage(saving.error)} />}
      <Button label={t('editor.save')} disabled={!isOnline} isLoading={saving.isPending} onPress={formik.submitForm} />
    </>
  );

  return (
    <FormikProvider value={formik}>
      <Screen variant="modal" title={title} footer={footer}>
        <OfflineBanner message={t('offline')} />
        <FormField name="name" label={t('editor.name')} placeholder={t('editor.namePlaceholder')} />
        <AmountFormField
          name="amount"
          label={t('editor.amount')}
          currency={currency}
          hint={currency === displayCurrency ? undefined : t('editor.keepsCurrency', { currency })}
        />
        <GoalDateField />
        <GoalAccountsField accounts={accounts} otherGoals={otherGoals} />
        {goal && <DeleteGoalSection goal={goal} onDeleted={guard.closeScreen} />}
        <DiscardChangesSheet guard={guard} />
      </Screen>
    </FormikProvider>
  );
}
