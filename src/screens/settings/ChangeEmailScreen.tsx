import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { CodeForm } from '@/components/features/auth/CodeForm';
import { EmailForm } from '@/components/features/auth/EmailForm';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { Screen } from '@/components/global/Screen';
import { useToast } from '@/components/global/Toast';
import { useConfirmEmailChangeMutation, useMeQuery, useRequestEmailChangeMutation } from '@/hooks/settings/me';
import type { ScreenProps } from '@/navigation/types';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactElement {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  const { data: user } = useMeQuery();
  const [newEmail, setNewEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const codeRequest = useRequestEmailChangeMutation();
  const confirmation = useConfirmEmailChangeMutation(newEmail);

  async function requestCode(email: string): Promise<void> {
    await codeRequest.mutateAsync(email);
    setNewEmail(email);
    setIsCodeSent(true);
  }

  async function confirmCode(code: string): Promise<void> {
    await confirmation.mutateAsync(code);
    showToast({ message: t('email.done', { email: newEmail }) });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title={t('email.title')} onBack={isCodeSent ? () => setIsCodeSent(false) : undefined}>
      <OfflineBanner message={t('offline')} />
      {isCodeSent ? (
        <CodeForm email={newEmail} onSubmit={confirmCode} onResend={() => requestCode(newEmail)} />
      ) : (
        <>
          <Section className="pb-2">
            <ListRow leading={<IconTile icon="email" />} title={t('email.current')} subtitle={user?.email} />
          </Section>
          <EmailForm
            autoFocus
            className="pb-2"
            label={t('email.newLabel')}
            hint={t('email.hint')}
            defaultValue={newEmail}
            submitLabel={t('email.sendCode')}
            onSubmit={requestCode}
          />
        </>
      )}
    </Screen>
  );
}
