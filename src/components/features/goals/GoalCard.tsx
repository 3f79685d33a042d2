import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/base/Card';
import { Divider } from '@/components/base/Divider';
import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/base/ListRow';
import { Note } from '@/components/base/Note';
import { ProgressBar } from '@/components/base/ProgressBar';
import { Skeleton } from '@/components/base/Skeleton';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { Text } from '@/components/base/Text';
import type { Tint } from '@/constants/colors';
import { formatCurrency, toNumber } from '@/formatting/numbers';
import type { GoalProgress } from '@/services/api/generated';

import { getGoalIcon } from './goalIcon';
import { formatGoalProgress, formatGoalSubtitle, formatNextStep, formatTimeLeft } from './goalText';

const STATUS_TONES = { in_progress: undefined, reached: 'gain', overdue: 'warning' } as const;

function GoalAmounts({ goal }: { goal: GoalProgress }): ReactElement {
  const { t } = useTranslation('goals');
  const amount = formatCurrency(goal.target_amount, goal.currency, { trimZeros: true });
  if (goal.current_amount === null) return <Text variant="secondary">{t('card.target', { amount })}</Text>;

  return (
    <Text variant="secondary">
      <Text variant="span" tone="primary" className="font-semibold">
        {formatCurrency(goal.current_amount, goal.currency, { whole: true })}
      </Text>
      {t('card.ofTarget', { amount })}
    </Text>
  );
}

function GoalNotes({ goal }: { goal: GoalProgress }): ReactElement | null {
  const { t } = useTranslation('goals');
  const nextStep = formatNextStep(goal);
  const overlappingNames = goal.overlapping_goal_names;
  if (nextStep === undefined && overlappingNames.length === 0) return null;

  return (
    <View className="gap-1.5 pt-1">
      <Divider className="mb-1.5" />
      {nextStep !== undefined && (
        <Note icon={goal.remaining_amount === null ? 'information' : 'calendar-month'} className="px-0">
          {nextStep}
        </Note>
      )}
      {overlappingNames[0] !== undefined && (
        <Note icon="set-center" className="px-0">
          {t('card.overlap', { count: overlappingNames.length, name: overlappingNames[0] })}
        </Note>
      )}
    </View>
  );
}

interface GoalCardProps {
  goal: GoalProgress;
  tint: Tint;
  onPress: () => void;
}

export function GoalCard({ goal, tint, onPress }: GoalCardProps): ReactElement {
  const { name, status } = goal;

  return (
    <Card className="gap-2" onPress={onPress}>
      <ListRow
        className="min-h-0 pb-1 pt-0"
        leading={<IconTile icon={status === 'reached' ? 'check-bold' : getGoalIcon(name)} tint={tint} />}
        title={name}
        titleLines={2}
        subtitle={formatGoalSubtitle(goal)}
        trailing={
          <Text variant="cardTitle" tone={status === 'reached' ? 'gain' : 'primary'}>
            {formatGoalProgress(goal)}
          </Text>
        }
      />
      {/* Hidden from screen readers, which have already read the percentage. */}
      <View aria-hidden>
        <ProgressBar label={name} value={toNumber(goal.progress) ?? 0} tint={tint} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <GoalAmounts goal={goal} />
        <Text variant="secondary" tone={STATUS_TONES[status]} className={STATUS_TONES[status] && 'font-semibold'}>
          {formatTimeLeft(goal)}
        </Text>
      </View>
      <GoalNotes goal={goal} />
    </Card>
  );
}

export function GoalCardSkeleton(): ReactElement {
  return (
    <Card>
      <SkeletonRows count={1} className="p-0" />
      <Skeleton className="h-[7px]" />
      <Skeleton className="h-3 w-1/2" />
    </Card>
  );
}
