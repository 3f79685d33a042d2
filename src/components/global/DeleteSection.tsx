import type { ReactElement } from 'react';

import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsOnline } from '@/hooks/useIsOnline';

import { MutationSheet } from './MutationSheet';

interface DeleteSectionProps<Result> {
  label: string;
  title: string;
  message: string;
  mutation: UseMutationResult<Result, Error, void>;
  onSuccess: () => void;
}

/** The row that deletes what an editor shows, with its confirmation. */
export function DeleteSection<Result>({ label, ...sheetProps }: DeleteSectionProps<Result>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirmation = useDisclosure();

  return (
    <>
      <Section className="pt-1">
        <ListRow icon="delete" isDestructive title={label} disabled={!isOnline} onPress={confirmation.open} />
      </Section>
      <MutationSheet
        {...sheetProps}
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        confirmLabel={t('actions.delete')}
      />
    </>
  );
}
