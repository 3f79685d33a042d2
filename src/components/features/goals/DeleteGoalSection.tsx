import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { Banner } from '@/components/global/Banner';
import { ConfirmSheet } from '@/components/global/ConfirmSheet';
import { useDeleteGoalMutation } from '@/hooks/goals/goals';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';
import type { GoalProgress } from '@/services/api/generated';

export function DeleteGoalSection({ goal, onDeleted }: { goal: GoalProgress; onDeleted: () => void }) {
  const { t } = useTranslation(['goals', 'common']);
  const isOnline = useIsOnline();
  const confirmation = useDisclosure();
  const deletion = useDeleteGoalMutation(goal.id);

  function handleDeleted() {
    confirmation.close();
    onDeleted();
  }

  return (
    <>
      <Section className="pt-1">
        <ListRow
          icon="delete"
          isDestructive
          title={t('deletion.action')}
          disabled={!isOnline}
          onPress={confirmation.open}
        />
      </Section>
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        isDestructive
        title={t('deletion.title')}
        message={t('deletion.message', { name: goal.name })}
        confirmLabel={t('common:actions.delete')}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: handleDeleted })}
        onClose={confirmation.close}
      >
        {deletion.isError && <Banner tone="error" message={getErrorMessage(deletion.error)} />}
      </ConfirmSheet>
    </>
  );
}
