import type { Notifications, PushNotification } from '@/services/device/types';

import { createEmitter } from '../emitter';

export const FAKE_PUSH_TOKEN = 'development-device';

export const receivedPushes = createEmitter<PushNotification>();
export const openedPushes = createEmitter<PushNotification>();

/** The fake server cannot reach a push service, so OutboxBanners delivers its pushes. */
export const fakePushDelivery: Omit<Notifications, 'getPermission' | 'requestPermission'> = {
  getPushToken: async () => ({ token: FAKE_PUSH_TOKEN, platform: 'ios' }),
  addTokenListener: () => () => {},
  addReceivedListener: receivedPushes.addListener,
  addOpenedListener: openedPushes.addListener,
  unregister: async () => {},
};
