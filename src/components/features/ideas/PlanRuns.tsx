import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/base/Chip';
import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { formatShortDate } from '@/formatting/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { RecurringRun } from '@/services/api/generated';

export function PlanRuns({ runs }: { runs: RecurringRun[] }): ReactElement {
  const { t } = useTranslation('ideas');
  const navigation = useAppNavigation();
  return (
    <Section title={t('plan.runs')}>
      {runs.map(({ due_date: dueDate, batch_id: batchId, skip_reason: skipReason }) => (
        <ListRow
          key={dueDate}
          title={formatShortDate(dueDate)}
          subtitle={t(skipReason ? `plan.skipReasons.${skipReason}` : 'plan.runPrepared')}
          trailing={skipReason && <Chip tone="warning" label={t('plan.skipped')} />}
          hasChevron={batchId !== null}
          onPress={batchId ? () => navigation.navigate('OrderReview', { batchId }) : undefined}
        />
      ))}
    </Section>
  );
}
