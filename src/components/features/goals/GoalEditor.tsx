import { useEffect, useState } from 'react';

import { Formik } from 'formik';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { FormField } from '@/components/base/FormField';
import { Banner } from '@/components/global/Banner';
import { DiscardChangesGuard } from '@/components/global/DiscardChangesGuard';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { Screen } from '@/components/global/Screen';
import { useSaveGoalMutation } from '@/hooks/goals/goals';
import { useDisplayCurrency } from '@/hooks/settings/me';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getErrorMessage } from '@/services/api/errors';
import type { GoalProgress, LinkedAccount } from '@/services/api/generated';

import { DeleteGoalSection } from './DeleteGoalSection';
import { GoalAccountsField } from './GoalAccountsField';
import { GoalDateField } from './GoalDateField';
import { getGoalValues, getNewGoalValues, goalSchema, toGoalRequest } from './goalForm';

interface GoalEditorProps {
  title: string;
  goal?: GoalProgress;
  otherGoals: GoalProgress[];
  accounts: LinkedAccount[];
}

export function GoalEditor({ title, goal, otherGoals, accounts }: GoalEditorProps) {
  const { t } = useTranslation('goals');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const displayCurrency = useDisplayCurrency();
  const saving = useSaveGoalMutation(goal?.id);
  const [initialValues] = useState(() => (goal ? getGoalValues(goal) : getNewGoalValues(accounts.map(({ id }) => id))));
  const [isDeleted, setIsDeleted] = useState(false);
  const isFinished = saving.isSuccess || isDeleted;
  const currency = goal?.currency ?? displayCurrency;

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={goalSchema}
      onSubmit={(values) => saving.mutate(toGoalRequest(values))}
    >
      {({ dirty, submitForm }) => (
        <Screen
          variant="modal"
          title={title}
          footer={
            <>
              {saving.isError && <Banner tone="error" message={getErrorMessage(saving.error)} />}
              <Button label={t('editor.save')} disabled={!isOnline} isLoading={saving.isPending} onPress={submitForm} />
            </>
          }
        >
          <OfflineBanner message={t('offline')} />
          <FormField name="name" label={t('editor.name')} placeholder={t('editor.namePlaceholder')} />
          <FormField
            name="amount"
            label={t('editor.amount')}
            inputMode="decimal"
            suffix={currency}
            hint={currency === displayCurrency ? undefined : t('editor.keepsCurrency', { currency })}
          />
          <GoalDateField />
          <GoalAccountsField accounts={accounts} otherGoals={otherGoals} />
          {goal && <DeleteGoalSection goal={goal} onDeleted={() => setIsDeleted(true)} />}
          <DiscardChangesGuard hasChanges={dirty && !isFinished} />
        </Screen>
      )}
    </Formik>
  );
}
