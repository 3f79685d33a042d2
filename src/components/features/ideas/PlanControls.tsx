import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/base/FieldError';
import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { DeleteSection } from '@/components/global/DeleteSection';
import { useDeletePlanMutation, usePlanStatusMutation } from '@/hooks/ideas/plans';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';
import type { RecurringPlanDetail } from '@/services/api/generated';

export function PlanStatusSection({ basketId, plan }: { basketId: string; plan: RecurringPlanDetail }): ReactElement {
  const { t } = useTranslation('ideas');
  const isOnline = useIsOnline();
  const statusChange = usePlanStatusMutation(basketId);
  const isPaused = plan.status === 'paused';

  return (
    <Section>
      <ListRow
        icon={isPaused ? 'play' : 'pause'}
        title={t(isPaused ? 'plan.resume' : 'plan.pause')}
        subtitle={isPaused ? t('plan.pausedMessage') : undefined}
        disabled={!isOnline || statusChange.isPending}
        onPress={() => statusChange.mutate(isPaused ? 'active' : 'paused')}
      >
        <FieldError message={statusChange.isError ? getErrorMessage(statusChange.error) : undefined} />
      </ListRow>
    </Section>
  );
}

export function DeletePlanSection({ basketId, onDeleted }: { basketId: string; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation('ideas');
  const deletion = useDeletePlanMutation(basketId);

  return (
    <DeleteSection
      label={t('plan.deletion.action')}
      title={t('plan.deletion.title')}
      message={t('plan.deletion.message')}
      mutation={deletion}
      onSuccess={onDeleted}
    />
  );
}
