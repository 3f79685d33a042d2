import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { DeviceServices } from '@/services/device/types';

import { configureApiClient } from './client';
import { Session } from './session';

/** Creates the app's one session, and connects the API client and the query cache to it and to the device. */
export function createSession(apiUrl: string, services: DeviceServices): Session {
  const session = new Session(services);
  configureApiClient(apiUrl, session);

  onlineManager.setEventListener((setOnline) =>
    services.network.addStatusListener((isOnline) => {
      setOnline(isOnline);
      if (isOnline) session.sendPendingSignOut();
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS is `inactive` during system prompts such as Face ID, which should not cause a refetch.
      setFocused(status !== 'background');
      if (status === 'active') session.sendPendingSignOut();
    });
    return () => subscription.remove();
  });
  return session;
}
