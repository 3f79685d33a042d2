import type { ReactElement } from 'react';

import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/base/Button';
import { Text } from '@/components/base/Text';
import { EmailForm } from '@/components/features/auth/EmailForm';
import { ProviderButtons } from '@/components/features/auth/ProviderButtons';
import { SessionNotice } from '@/components/features/auth/SessionNotice';
import { WelcomeHero } from '@/components/features/auth/WelcomeHero';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { useSession, useSessionState } from '@/hooks/auth/session';
import { useRequestSignInCodeMutation } from '@/hooks/auth/signIn';
import type { ScreenProps } from '@/navigation/types';

// Keeps the field's error message and the submit button above the keyboard.
const KEYBOARD_CLEARANCE = 110;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const session = useSession();
  const isUnreachable = useSessionState().status === 'unreachable';
  const codeRequest = useRequestSignInCodeMutation();

  async function requestCode(email: string): Promise<void> {
    await codeRequest.mutateAsync(email);
    navigation.navigate('CodeEntry', { email });
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      {isFocused && <StatusBar style="light" />}
      <WelcomeHero />
      <View className="gap-2.5 px-5 pb-3 pt-5">
        <SessionNotice />
        {isUnreachable ? (
          <Button variant="plain" label={t('signOut')} onPress={() => session.signOut()} />
        ) : (
          <>
            <OfflineBanner message={t('welcome.offline')} />
            <EmailForm
              label={t('welcome.emailLabel')}
              placeholder={t('welcome.emailLabel')}
              isLabelHidden
              submitLabel={t('welcome.sendCode')}
              onSubmit={requestCode}
            />
            <ProviderButtons />
          </>
        )}
        <Text variant="caption" className="px-2 pt-1 text-center">
          {t('welcome.legal')}
        </Text>
      </View>
    </KeyboardAwareScrollView>
  );
}
