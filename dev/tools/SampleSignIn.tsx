import type { ReactElement } from 'react';

import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/base/Button';
import { Text } from '@/components/base/Text';
import { useSession, useSessionState } from '@/hooks/auth/session';
import { getErrorMessage } from '@/services/api/errors';

import { createSampleSession } from '../devApi';

/** A bar under the sign-in screens that signs in as a test user with a linked portfolio. */
export function SampleSignIn(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const session = useSession();
  const { status } = useSessionState();
  const signIn = useMutation({ mutationFn: async () => session.start(await createSampleSession()) });
  if (status !== 'signedOut') return null;

  return (
    <View
      testID="dev-tools"
      className="gap-2 border-t border-border bg-card px-4 pt-3"
      style={{ paddingBottom: insets.bottom + 12 }}
    >
      <Button
        variant="secondary"
        icon="flask"
        label="Try a sample portfolio"
        isLoading={signIn.isPending}
        onPress={signIn.mutate}
      />
      <Text variant="caption" tone={signIn.isError ? 'loss' : undefined} className="text-center">
        {signIn.isError ? getErrorMessage(signIn.error) : 'Development only. Brokers, prices and news are sample data.'}
      </Text>
    </View>
  );
}
