import NetInfo from '@react-native-community/netinfo';

import type { Network } from './types';

export function createNetwork(): Network {
  // NetInfo's reachability check polls a third-party host, and only `isConnected` is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    addStatusListener: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
