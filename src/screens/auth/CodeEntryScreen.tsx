import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/features/auth/CodeForm';
import { Screen } from '@/components/global/Screen';
import { useCodeSignInMutation, useRequestSignInCodeMutation } from '@/hooks/auth/signIn';
import type { ScreenProps } from '@/navigation/types';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const signIn = useCodeSignInMutation(email);
  const codeRequest = useRequestSignInCodeMutation();

  return (
    <Screen title={t('code.screenTitle')}>
      <CodeForm
        email={email}
        onSubmit={(code) => signIn.mutateAsync(code)}
        onResend={() => codeRequest.mutateAsync(email)}
      />
    </Screen>
  );
}
