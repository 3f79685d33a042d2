import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/base/ListRow';
import { ConfirmSheet } from '@/components/global/ConfirmSheet';
import { useSession } from '@/hooks/auth/session';
import { useDisclosure } from '@/hooks/useDisclosure';

export function SignOutRow() {
  const { t } = useTranslation(['settings', 'auth']);
  const session = useSession();
  const confirmation = useDisclosure();

  return (
    <>
      <ListRow icon="logout" title={t('auth:signOut')} onPress={confirmation.open} />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('auth:signOut')}
        onConfirm={() => session.signOut()}
        onClose={confirmation.close}
      />
    </>
  );
}
