import { focusManager, onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import uuid from 'react-native-uuid';

import type { DeviceServices, StoredSession } from '@/services/device/types';

import { getErrorStatus, isUnreachableError } from './errors';
import { getAppConfig, getCurrentUserOptions, refreshSession } from './generated';
import { OfflineCache } from './offlineCache';
import { sendPendingSignOut } from './pendingSignOut';
import { createQueryClient } from './queryClient';

type Tokens = Omit<StoredSession, 'id'>;

export type SessionEndReason = 'signedOut' | 'expired' | 'deleted';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; reason?: SessionEndReason }
  /** The tokens are kept, so that `reconnect` needs no new sign-in. */
  | { status: 'unreachable' }
  | { status: 'signedIn'; isNewSignIn: boolean };

/** Owns the signed-in user's tokens and cached data. */
export class Session {
  readonly queryClient = createQueryClient({
    onQueryError: (error) => {
      this.reportUnexpectedError(error);
      if (isUnreachableError(error)) void this.checkServer();
    },
    onMutationError: (error) => this.reportUnexpectedError(error),
  });

  private readonly offlineCache: OfflineCache;
  private readonly listeners = new Set<() => void>();
  private state: SessionState = { status: 'restoring' };
  private storedSession: StoredSession | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(private readonly services: DeviceServices) {
    this.offlineCache = new OfflineCache(this.queryClient, services.system.appVersion);
  }

  getState = (): SessionState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getAccessToken(): string | undefined {
    return this.storedSession?.access;
  }

  async restore(): Promise<void> {
    this.storedSession = await this.services.tokenStorage.loadSession().catch((error: Error) => {
      this.reportUnexpectedError(error);
      return null;
    });
    if (!this.storedSession) return this.setState({ status: 'signedOut' });

    await this.offlineCache.open(this.storedSession.id);
    this.setState({ status: 'signedIn', isNewSignIn: false });
  }

  /** Stops saving the offline cache, which the next instance restores. The user stays signed in. */
  close(): void {
    this.offlineCache.close();
  }

  async start(tokens: Tokens): Promise<void> {
    this.sendPendingSignOut();

    const id = uuid.v4();
    await this.offlineCache.clear();
    await this.saveSession({ id, ...tokens });
    await this.offlineCache.open(id);
    await this.queryClient.prefetchQuery(getCurrentUserOptions());
    if (this.storedSession) this.setState({ status: 'signedIn', isNewSignIn: true });
  }

  /** Concurrent callers share one request, because a second would invalidate its result. A refusal ends the session. */
  refreshAccessToken(): Promise<void> {
    this.pendingRefresh ??= this.rotateTokens().finally(() => (this.pendingRefresh = null));
    return this.pendingRefresh;
  }

  /** Leaves the `unreachable` state, or rejects if the server still does not respond. */
  async reconnect(): Promise<void> {
    await getAppConfig();
    if (this.state.status === 'unreachable') this.setState({ status: 'signedIn', isNewSignIn: false });
  }

  signOut(): Promise<void> {
    return this.end('signedOut');
  }

  /** Removes the user's tokens, cached data and notifications from the device, and then tells the server. */
  async end(reason: SessionEndReason): Promise<void> {
    if (!this.storedSession) return;
    const { tokenStorage, notifications } = this.services;
    const { refresh } = this.storedSession;
    this.storedSession = null;
    this.setState({ status: 'signedOut', reason });
    notifications.unregister().catch((error: Error) => this.reportUnexpectedError(error));
    // Also stored after a refused refresh, which ends the session for whoever rotated a stolen copy of the token.
    await Promise.all([
      tokenStorage.savePendingSignOut(refresh),
      tokenStorage.clearSession(),
      this.offlineCache.clear(),
    ]);
    this.sendPendingSignOut();
  }

  /** Runs in the background, so that signing out also works offline. */
  sendPendingSignOut(): void {
    sendPendingSignOut(this.services.tokenStorage).catch((error: Error) => this.reportUnexpectedError(error));
  }

  private async rotateTokens(): Promise<void> {
    const previousSession = this.storedSession;
    if (!previousSession) return;
    try {
      const { data: tokens } = await refreshSession({ body: { refresh: previousSession.refresh } });
      if (this.storedSession === previousSession) await this.saveSession({ ...previousSession, ...tokens });
    } catch (error) {
      if (getErrorStatus(error) !== 401) throw error;
      if (this.storedSession === previousSession) await this.end('expired');
    }
  }

  /** Tells an unreachable server from one slow route, with a request that does no work. */
  private async checkServer(): Promise<void> {
    if (this.state.status !== 'signedIn') return;
    const isUnreachable = await getAppConfig().then(() => false, isUnreachableError);
    // Requests also fail while the phone is offline or the app is suspended.
    if (isUnreachable && onlineManager.isOnline() && focusManager.isFocused() && this.state.status === 'signedIn') {
      this.setState({ status: 'unreachable' });
    }
  }

  private reportUnexpectedError(error: Error): void {
    if (!isAxiosError(error)) this.services.crashReporter.reportError(error);
  }

  private async saveSession(session: StoredSession): Promise<void> {
    this.storedSession = session;
    await this.services.tokenStorage.saveSession(session);
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
