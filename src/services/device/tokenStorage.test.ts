import AsyncStorage from '@react-native-async-storage/async-storage';

import { TEST_SESSION } from '@test/services';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => keychain.set(key, value),
  };
});

it('loads the saved session', async () => {
  await tokenStorage.saveSession(TEST_SESSION);

  expect(await tokenStorage.loadSession()).toEqual(TEST_SESSION);
});

it('ignores a session that an earlier installation left in the keychain', async () => {
  await tokenStorage.saveSession(TEST_SESSION);
  await AsyncStorage.clear();

  expect(await tokenStorage.loadSession()).toBeNull();
});
