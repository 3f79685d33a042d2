import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { DeleteSection } from '@/components/global/DeleteSection';
import { useDeleteGoalMutation } from '@/hooks/goals/goals';
import type { GoalProgress } from '@/services/api/generated';

export function DeleteGoalSection({ goal, onDeleted }: { goal: GoalProgress; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation('goals');
  const deletion = useDeleteGoalMutation(goal.id);

  return (
    <DeleteSection
      label={t('deletion.action')}
      title={t('deletion.title')}
      message={t('deletion.message', { name: goal.name })}
      mutation={deletion}
      onSuccess={onDeleted}
    />
  );
}
