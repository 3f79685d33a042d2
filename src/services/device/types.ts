import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface StoredSession {
  /** Generated at sign-in. The offline cache is valid only for the session id that wrote it. */
  id: string;
  access: string;
  refresh: string;
}

export interface TokenStorage {
  loadSession(): Promise<StoredSession | null>;
  saveSession(session: StoredSession): Promise<void>;
  clearSession(): Promise<void>;
  /** A pending sign-out is the refresh token of a session that has ended here, but not yet on the server. */
  loadPendingSignOut(): Promise<string | null>;
  savePendingSignOut(refreshToken: string): Promise<void>;
  clearPendingSignOut(): Promise<void>;
}

/** `not_enrolled` means that the device has neither biometrics nor a passcode. */
export type DeviceAuthenticationResult = 'success' | 'failed' | 'cancelled' | 'not_enrolled';

export interface DeviceAuthentication {
  authenticate(promptMessage: string): Promise<DeviceAuthenticationResult>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushNotification {
  link: string | null;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getPushToken(): Promise<PushToken>;
  addTokenListener(listener: (pushToken: PushToken) => void): Unsubscribe;
  /** Fires for a notification that arrives while the app is in the foreground. */
  addReceivedListener(listener: (notification: PushNotification) => void): Unsubscribe;
  /** Fires once for each tapped notification, including the one that launched the app. */
  addOpenedListener(listener: (notification: PushNotification) => void): Unsubscribe;
  /** Invalidates the push token and removes delivered notifications. */
  unregister(): Promise<void>;
}

export interface HostedLoginViewProps {
  url: string;
  /** A navigation to a URL with this prefix ends the login. It is passed to `onCallback` and not loaded. */
  callbackUrl: string;
  onCallback: (url: string) => void;
  onLoad: () => void;
  onError: () => void;
}

export type IdentityProviderName = 'apple' | 'google';

export interface IdentityCredential {
  idToken: string;
  /** Apple only. The server exchanges it for the token that it revokes when the account is deleted. */
  authorizationCode?: string;
}

export interface IdentityProvider {
  /** Resolves to an ID token whose nonce claim is `hashedNonce`, or to null if the user cancels. */
  requestCredential(hashedNonce: string): Promise<IdentityCredential | null>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
  accessibilityLabel: string;
}

export interface Network {
  /** Calls `listener` with the current status, and again after each change. */
  addStatusListener(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface System {
  appVersion: string;
  openAppSettings(): Promise<void>;
  openStoreListing(): Promise<void>;
}

export interface CrashReporter {
  reportError(error: Error): void;
}

/** Everything that needs native code or a hosted service. An entry point passes the implementations to `App`. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  deviceAuthentication: DeviceAuthentication;
  notifications: Notifications;
  /** Holds only the providers that this build is configured for. */
  identityProviders: Partial<Record<IdentityProviderName, IdentityProvider>>;
  network: Network;
  system: System;
  crashReporter: CrashReporter;
  HostedLoginView: ComponentType<HostedLoginViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
