import { useSyncExternalStore } from 'react';

import { onlineManager } from '@tanstack/react-query';

const subscribeToOnlineStatus = (listener: () => void) => onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineStatus, () => onlineManager.isOnline());
}
