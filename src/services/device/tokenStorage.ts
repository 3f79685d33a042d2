import * as SecureStore from 'expo-secure-store';

import type { StoredSession, TokenStorage } from './types';

const SESSION_KEY = 'session';
// THIS_DEVICE_ONLY keeps the tokens from being restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  async loadSession() {
    const json = await SecureStore.getItemAsync(SESSION_KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as StoredSession);
  },
  saveSession: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS),
  clearSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
