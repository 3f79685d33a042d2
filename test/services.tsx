import { View } from 'react-native';

import type { DeviceServices, StoredSession } from '@/services/device/types';

export const TEST_SESSION: StoredSession = { id: 'session-1', access: 'access-1', refresh: 'refresh-1' };

export type FakeServices = jest.MockedObjectDeep<Omit<DeviceServices, 'HostedLoginView' | 'DateTimePicker'>> &
  DeviceServices;

/** Every function is a `jest.fn`. The two views expose their props to `fireEvent`. */
export function createFakeServices(storedSession: StoredSession | null = TEST_SESSION): FakeServices {
  const createListenerMock = () => jest.fn(() => () => {});
  let pendingSignOut: string | null = null;
  const services: DeviceServices = {
    tokenStorage: {
      loadSession: jest.fn(async () => storedSession),
      saveSession: jest.fn(async (session) => void (storedSession = session)),
      clearSession: jest.fn(async () => void (storedSession = null)),
      loadPendingSignOut: jest.fn(async () => pendingSignOut),
      savePendingSignOut: jest.fn(async (refreshToken) => void (pendingSignOut = refreshToken)),
      clearPendingSignOut: jest.fn(async () => void (pendingSignOut = null)),
    },
    deviceAuthentication: { authenticate: jest.fn().mockResolvedValue('success') },
    notifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      getPushToken: jest.fn().mockResolvedValue({ token: 'push-token', platform: 'ios' }),
      addTokenListener: createListenerMock(),
      addReceivedListener: createListenerMock(),
      addOpenedListener: createListenerMock(),
      unregister: jest.fn(async () => {}),
    },
    identityProviders: {
      apple: {
        requestCredential: jest.fn().mockResolvedValue({ idToken: 'apple-id-token', authorizationCode: 'apple-code' }),
      },
      google: { requestCredential: jest.fn().mockResolvedValue({ idToken: 'google-id-token' }) },
    },
    network: { addStatusListener: createListenerMock() },
    system: { appVersion: '1.0.0', openAppSettings: jest.fn(), openStoreListing: jest.fn() },
    crashReporter: { reportError: jest.fn() },
    HostedLoginView: (props) => <View testID="hosted-login" {...props} />,
    DateTimePicker: (props) => <View accessible {...props} />,
  };
  return services as FakeServices;
}
