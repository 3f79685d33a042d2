import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Divider } from '@/components/base/Divider';
import { Icon } from '@/components/base/Icon';
import { Text } from '@/components/base/Text';
import { Banner } from '@/components/global/Banner';
import { useEnabledIdentityProviders, useProviderSignInMutation } from '@/hooks/auth/signIn';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';

import { GoogleLogo } from './GoogleLogo';

// Elements rather than icon names, which Button omits at large text sizes.
const PROVIDER_LOGOS = { apple: <Icon name="apple" size={20} color="primary" />, google: <GoogleLogo /> };

export function ProviderButtons(): ReactElement | null {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const providers = useEnabledIdentityProviders();
  const signIn = useProviderSignInMutation();
  if (providers.length === 0) return null;

  return (
    <>
      <View className="flex-row items-center gap-3">
        <Divider className="flex-1" />
        <Text variant="secondary">{t('welcome.otherMethods')}</Text>
        <Divider className="flex-1" />
      </View>
      {providers.map((name) => (
        <Button
          key={name}
          variant="outline"
          icon={PROVIDER_LOGOS[name]}
          label={t(`welcome.providers.${name}`)}
          isLoading={signIn.isPending && signIn.variables === name}
          disabled={!isOnline || (signIn.isPending && signIn.variables !== name)}
          onPress={() => signIn.mutate(name)}
        />
      ))}
      {signIn.isError && <Banner tone="error" message={getErrorMessage(signIn.error)} />}
    </>
  );
}
