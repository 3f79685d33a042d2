import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Text } from '@/components/base/Text';
import { Banner } from '@/components/global/Banner';
import { useEnabledIdentityProviders, useProviderSignInMutation } from '@/hooks/auth/signIn';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';

export function ProviderButtons(): ReactElement | null {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const providers = useEnabledIdentityProviders();
  const signIn = useProviderSignInMutation();
  if (providers.length === 0) return null;

  return (
    <>
      <Text variant="secondary" className="text-center">
        {t('welcome.otherMethods')}
      </Text>
      <View className="flex-row gap-3">
        {providers.map((name) => (
          <Button
            key={name}
            variant="outline"
            className="flex-1"
            icon={name}
            label={t(`welcome.providers.${name}`)}
            isLoading={signIn.isPending && signIn.variables === name}
            disabled={!isOnline || (signIn.isPending && signIn.variables !== name)}
            onPress={() => signIn.mutate(name)}
          />
        ))}
      </View>
      {signIn.isError && <Banner tone="error" message={getErrorMessage(signIn.error)} />}
    </>
  );
}
