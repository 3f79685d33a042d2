import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { GoalEditor } from '@/components/features/goals/GoalEditor';
import { QueryState } from '@/components/global/QueryState';
import { Screen } from '@/components/global/Screen';
import { useAccountsQuery } from '@/hooks/brokers/accounts';
import { useGoalsQuery } from '@/hooks/goals/goals';
import type { ScreenProps } from '@/navigation/types';

export function GoalEditorScreen({ route }: ScreenProps<'GoalEditor'>): ReactElement {
  const goalId = route.params?.goalId;
  const { t } = useTranslation('goals');
  const goalsQuery = useGoalsQuery();
  const accountsQuery = useAccountsQuery();
  const title = t(goalId ? 'editor.editTitle' : 'editor.newTitle');
  const goal = goalsQuery.data?.find(({ id }) => id === goalId);

  if (goalsQuery.data && accountsQuery.data && (goal || !goalId)) {
    const otherGoals = goalsQuery.data.filter(({ id }) => id !== goalId);
    return <GoalEditor title={title} goal={goal} otherGoals={otherGoals} accounts={accountsQuery.data} />;
  }

  return (
    <Screen variant="modal" title={title}>
      <QueryState<unknown> query={goalsQuery.data ? accountsQuery : goalsQuery} skeleton={<SkeletonRows count={4} />}>
        {() => <EmptyState icon="flag-off" title={t('editor.missingTitle')} message={t('editor.missing')} />}
      </QueryState>
    </Screen>
  );
}
