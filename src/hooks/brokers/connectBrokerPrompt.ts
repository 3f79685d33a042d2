import { useEffect, useState } from 'react';

import { useSessionState } from '@/hooks/auth/session';
import { useMeQuery } from '@/hooks/settings/me';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Opens Connect Broker once, for a user who has just signed in and has no connection. */
export function useConnectBrokerPrompt(): void {
  const navigation = useAppNavigation();
  const sessionState = useSessionState();
  const { data: user } = useMeQuery();
  const [shouldPrompt] = useState(
    sessionState.status === 'signedIn' && sessionState.isNewSignIn && !user?.has_connection,
  );

  useEffect(() => {
    if (shouldPrompt) navigation.navigate('ConnectBroker');
  }, [shouldPrompt, navigation]);
}
