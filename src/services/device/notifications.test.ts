import * as ExpoNotifications from 'expo-notifications';

import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const expoNotifications = jest.mocked(ExpoNotifications);

function buildResponse(data: Record<string, unknown>) {
  return { notification: { request: { content: { data } } } } as ExpoNotifications.NotificationResponse;
}

it('creates the Android channel before it asks for permission', async () => {
  await createNotifications().requestPermission();

  const [channelCallOrder] = expoNotifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptCallOrder = 0] = expoNotifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallOrder).toBeLessThan(promptCallOrder);
});

it('reports and then clears the notification that launched the app', () => {
  expoNotifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse({ link: 'plainstake://alerts' }));
  const listener = jest.fn();

  createNotifications().addOpenedListener(listener);

  expect(listener.mock.calls).toEqual([[{ link: 'plainstake://alerts' }]]);
  expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports no link for a tapped notification whose link is not a string', () => {
  const listener = jest.fn();
  createNotifications().addOpenedListener(listener);

  expoNotifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildResponse({ link: 5 }));

  expect(listener.mock.calls).toEqual([[{ link: null }]]);
});
