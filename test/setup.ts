import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import '@/i18n';

import { resetApiStubs, stubApi } from './api';
import { resetClock } from './clock';
import { buildAppConfig, buildCurrentUser } from './factories/auth';
import { clearQueryTimers, installTimers } from './timers';
import { installFakeWebSocket } from './webSocket';

configure({ asyncUtilTimeout: 10_000 });
installTimers();

beforeEach(async () => {
  resetClock();
  onlineManager.setOnline(true);
  resetApiStubs();
  installFakeWebSocket();
  stubApi('GET /config', buildAppConfig());
  stubApi('GET /me', buildCurrentUser());
  await AsyncStorage.clear();
});

afterEach(clearQueryTimers);
