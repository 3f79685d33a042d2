import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { Note } from '@/components/base/Note';
import { GoalCard, GoalCardSkeleton } from '@/components/features/goals/GoalCard';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { QueryState } from '@/components/global/QueryState';
import { Screen } from '@/components/global/Screen';
import { useGoalsQuery } from '@/hooks/goals/goals';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/types';
import type { GoalProgress } from '@/services/api/generated';

const TINTS = ['indigo', 'teal', 'amber', 'pink'] as const;

export function GoalsScreen({ navigation }: ScreenProps<'Goals'>): ReactElement {
  const { t } = useTranslation('goals');
  const isOnline = useIsOnline();
  const goalsQuery = useGoalsQuery();
  const addAction = { label: t('add'), disabled: !isOnline, onPress: (): void => navigation.navigate('GoalEditor') };
  const skeleton = [0, 1, 2].map((index) => <GoalCardSkeleton key={index} />);

  function renderGoals(goals: GoalProgress[]): ReactElement {
    if (goals.length === 0) {
      return (
        <EmptyState
          className="pt-28"
          icon="flag"
          title={t('empty.title')}
          message={t('empty.message')}
          action={addAction}
        />
      );
    }
    return (
      <>
        {goals.map((goal, index) => (
          <GoalCard
            key={goal.id}
            goal={goal}
            tint={TINTS[index % TINTS.length] ?? 'indigo'}
            onPress={() => navigation.navigate('GoalEditor', { goalId: goal.id })}
          />
        ))}
        {goals.some(({ monthly_amount }) => monthly_amount !== null) && <Note>{t('noGrowth')}</Note>}
      </>
    );
  }

  return (
    <Screen title={t('title')} actions={[{ icon: 'plus', ...addAction }]} onRefresh={goalsQuery.refetch}>
      <OfflineBanner message={t('offline')} />
      <QueryState query={goalsQuery} skeleton={skeleton} errorMessage={t('loadFailed')}>
        {renderGoals}
      </QueryState>
    </Screen>
  );
}
