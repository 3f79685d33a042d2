import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import '@/i18n';

import { resetApiStubs, stubApi } from './api';
import { buildAppConfig, buildCurrentUser } from './factories/auth';
import { installFakeWebSocket } from './webSocket';

configure({ asyncUtilTimeout: 10_000 });
// TanStack Query notifies components from a timer, which is outside Testing Library's `act` scopes.
notifyManager.setNotifyFunction((notify) => act(() => void notify()));

// The navigators end their transitions from timers, which a test has no way to wrap in `act`.
const NAVIGATOR_COMPONENT_PATTERN = /^(Animated\(|StackView|BottomTabView|PreventRemoveProvider)/;
const logError = console.error;
console.error = (message, ...values) => {
  if (String(message).includes('not wrapped in act') && NAVIGATOR_COMPONENT_PATTERN.test(values[0])) return;
  logError(message, ...values);
};

beforeEach(async () => {
  onlineManager.setOnline(true);
  resetApiStubs();
  installFakeWebSocket();
  stubApi('GET /config', buildAppConfig());
  stubApi('GET /me', buildCurrentUser());
  await AsyncStorage.clear();
});
