import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { StoredSession, TokenStorage } from './types';

const SESSION_KEY = 'session';
const PENDING_SIGN_OUT_KEY = 'pendingSignOut';
// The iOS keychain outlives an uninstall and AsyncStorage does not, so this key tells a fresh install apart.
const INSTALLATION_KEY = 'hasSignedIn';
// THIS_DEVICE_ONLY keeps the tokens from being restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  async loadSession() {
    const [hasSignedIn, json] = await Promise.all([
      AsyncStorage.getItem(INSTALLATION_KEY),
      SecureStore.getItemAsync(SESSION_KEY, OPTIONS),
    ]);
    return hasSignedIn && json ? (JSON.parse(json) as StoredSession) : null;
  },
  async saveSession(session) {
    await SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
  },
  clearSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
  loadPendingSignOut: () => SecureStore.getItemAsync(PENDING_SIGN_OUT_KEY, OPTIONS),
  savePendingSignOut: (refreshToken) => SecureStore.setItemAsync(PENDING_SIGN_OUT_KEY, refreshToken, OPTIONS),
  clearPendingSignOut: () => SecureStore.deleteItemAsync(PENDING_SIGN_OUT_KEY, OPTIONS),
};
