import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import '@/i18n';

import { resetApiStubs, stubApi } from './api';
import { buildAppConfig, buildCurrentUser } from './factories/auth';
import { installFakeWebSocket } from './webSocket';

configure({ asyncUtilTimeout: 10_000 });

/** Navigators, TanStack Query and countdowns set state from timers, which a test has no way to wrap in `act`. */
function runCallbacksInAct(startTimer: typeof setTimeout | typeof setInterval) {
  return (callback: (...args: unknown[]) => void, delayMs?: number, ...args: unknown[]) =>
    startTimer(() => act(() => void callback(...args)), delayMs);
}
Object.assign(globalThis, { setTimeout: runCallbacksInAct(setTimeout), setInterval: runCallbacksInAct(setInterval) });

beforeEach(async () => {
  onlineManager.setOnline(true);
  resetApiStubs();
  installFakeWebSocket();
  stubApi('GET /config', buildAppConfig());
  stubApi('GET /me', buildCurrentUser());
  await AsyncStorage.clear();
});
