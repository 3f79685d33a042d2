import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/base/ListRow';
import { ConfirmSheet } from '@/components/global/ConfirmSheet';
import { useSession } from '@/hooks/auth/session';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsOnline } from '@/hooks/useIsOnline';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const session = useSession();
  const isOnline = useIsOnline();
  const confirmation = useDisclosure();

  return (
    <>
      <ListRow icon="logout" title={t('auth:signOut')} onPress={confirmation.open} />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        title={t('signOut.title')}
        message={t(isOnline ? 'signOut.message' : 'signOut.offlineMessage')}
        confirmLabel={t('auth:signOut')}
        onConfirm={() => session.signOut()}
        onClose={confirmation.close}
      />
    </>
  );
}
