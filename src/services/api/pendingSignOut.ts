import type { TokenStorage } from '@/services/device/types';

import { getErrorStatus } from './errors';
import { signOut } from './generated';

/** Ends the stored session on the server, which deletes its push token. After a failure it stays stored for a retry. */
export async function sendPendingSignOut(tokenStorage: TokenStorage): Promise<void> {
  const refresh = await tokenStorage.loadPendingSignOut();
  if (!refresh) return;

  try {
    await signOut({ body: { refresh } });
  } catch (error) {
    // 401 means that the session has already ended.
    if (getErrorStatus(error) !== 401) return;
  }
  // A later sign-out may have been stored during the request.
  if ((await tokenStorage.loadPendingSignOut()) === refresh) await tokenStorage.clearPendingSignOut();
}
