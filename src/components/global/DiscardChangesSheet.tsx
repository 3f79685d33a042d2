import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import type { DiscardGuard } from '@/hooks/useDiscardGuard';

import { ConfirmSheet } from './ConfirmSheet';

export function DiscardChangesSheet({ guard }: { guard: DiscardGuard }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isOpen={guard.isConfirming}
      onClose={guard.keepEditing}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={guard.discardChanges}
    />
  );
}
