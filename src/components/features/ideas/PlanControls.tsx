import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/base/FieldError';
import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { useDeletePlanMutation, usePlanStatusMutation } from '@/hooks/ideas/plans';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';
import type { RecurringPlanDetail } from '@/services/api/generated';

import { MutationSheet } from './MutationSheet';

export function PlanStatusSection({ basketId, plan }: { basketId: string; plan: RecurringPlanDetail }) {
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

export function DeletePlanSection({ basketId, onDeleted }: { basketId: string; onDeleted: () => void }) {
  const { t } = useTranslation(['ideas', 'common']);
  const isOnline = useIsOnline();
  const deletion = useDeletePlanMutation(basketId);
  const confirmation = useDisclosure();

  return (
    <>
      <Section>
        <ListRow
          icon="delete"
          isDestructive
          title={t('plan.deletion.action')}
          disabled={!isOnline}
          onPress={confirmation.open}
        />
      </Section>
      <MutationSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t('plan.deletion.title')}
        message={t('plan.deletion.message')}
        confirmLabel={t('common:actions.delete')}
        mutation={deletion}
        onSuccess={onDeleted}
      />
    </>
  );
}
