import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AlertIcon } from './AlertIcon';

const EXAMPLE_KINDS = ['price_below', 'pct_move', 'recap'] as const;

/** The empty state. Selecting an example fills the composer and saves nothing. */
export function AlertExamples({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  const { t } = useTranslation('alerts');
  const isOnline = useIsOnline();
  return (
    <>
      <EmptyState icon="bell-ring" title={t('empty.title')} message={t('empty.message')} className="pb-3" />
      <Section title={t('empty.examplesTitle')}>
        {EXAMPLE_KINDS.map((kind) => (
          <ListRow
            key={kind}
            title={t(`empty.examples.${kind}`)}
            titleLines={2}
            leading={<AlertIcon kind={kind} />}
            disabled={!isOnline}
            onPress={() => onSelect(t(`empty.examples.${kind}`))}
          />
        ))}
      </Section>
    </>
  );
}
