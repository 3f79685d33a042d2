import { focusManager } from '@tanstack/react-query';

import { system } from '@/services/device/system';
import type { DeviceServices, Network, NotificationPermission, TokenStorage } from '@/services/device/types';

import { showSystemPrompt } from '../tools/SystemPrompt';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserHostedLoginView } from './BrowserHostedLoginView';
import { fakeIdentityProviders } from './identityProviders';
import { fakePushDelivery } from './pushes';

const SESSION_KEY = 'session';
const PENDING_SIGN_OUT_KEY = 'pendingSignOut';
const PERMISSION_KEY = 'notificationPermission';

const tokenStorage: TokenStorage = {
  loadSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null'),
  saveSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  clearSession: async () => localStorage.removeItem(SESSION_KEY),
  loadPendingSignOut: async () => localStorage.getItem(PENDING_SIGN_OUT_KEY),
  savePendingSignOut: async (refreshToken) => localStorage.setItem(PENDING_SIGN_OUT_KEY, refreshToken),
  clearPendingSignOut: async () => localStorage.removeItem(PENDING_SIGN_OUT_KEY),
};

const network: Network = {
  addStatusListener(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

function getPermission(): NotificationPermission {
  return (localStorage.getItem(PERMISSION_KEY) as NotificationPermission | null) ?? 'undetermined';
}

async function promptForPermission(title: string): Promise<NotificationPermission> {
  const message = 'Allow Plainstake to send you notifications?';
  const permission = await showSystemPrompt(title, message, { Allow: 'granted', "Don't allow": 'denied' } as const);
  localStorage.setItem(PERMISSION_KEY, permission);
  return permission;
}

async function openAppSettings(): Promise<void> {
  await promptForPermission('System settings');
  // A phone returns to the foreground at this point, and the app then reads the permission again.
  focusManager.onFocus();
}

export const browserServices: DeviceServices = {
  tokenStorage,
  network,
  deviceAuthentication: {
    authenticate: (promptMessage) =>
      showSystemPrompt('Face ID or passcode', promptMessage, {
        'Pass check': 'success',
        'Fail check': 'failed',
        'Cancel check': 'cancelled',
      } as const),
  },
  notifications: {
    ...fakePushDelivery,
    getPermission: async () => getPermission(),
    requestPermission: async () =>
      getPermission() === 'undetermined' ? promptForPermission('Notifications') : getPermission(),
  },
  identityProviders: fakeIdentityProviders,
  system: {
    appVersion: system.appVersion,
    openAppSettings,
    openStoreListing: () => showSystemPrompt('App store', 'A phone opens the store listing here.', { OK: undefined }),
  },
  crashReporter: { reportError: (error) => console.error(error) },
  HostedLoginView: BrowserHostedLoginView,
  DateTimePicker: BrowserDateTimePicker,
};
