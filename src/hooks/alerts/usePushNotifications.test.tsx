import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { replyWithError, stubApi } from '@test/api';
import { buildAlert, buildAlertOverview, buildTrigger } from '@test/factories/alerts';
import { renderScreen } from '@test/render';
import { createFakeServices } from '@test/services';

const ALERTS_LINK = 'plainstake://alerts';

function getRegisteredTokens(handler: jest.Mock): string[] {
  return handler.mock.calls.map(([request]) => request.body.token);
}

beforeEach(() => void stubApi('GET /alerts', buildAlertOverview()));

it('registers the device when notifications are allowed', async () => {
  const handler = stubApi('POST /push-tokens', {});

  await renderScreen('Alerts');

  await waitFor(() => expect(getRegisteredTokens(handler)).toEqual(['push-token']));
});

it('requests no token while notifications are denied', async () => {
  const services = createFakeServices();
  services.notifications.getPermission.mockResolvedValue('denied');

  await renderScreen('Alerts', { services });

  await screen.findByText('Notifications are off');
  expect(services.notifications.getPushToken).not.toHaveBeenCalled();
});

it('registers a token that the system replaced', async () => {
  const handler = stubApi('POST /push-tokens', {});
  const { services, queryClient } = await renderScreen('Alerts');
  await waitFor(() => expect(queryClient.getQueryData(['pushRegistration'])).toBeDefined());
  const newToken = { token: 'new-token', platform: 'ios' } as const;
  services.notifications.getPushToken.mockResolvedValue(newToken);

  act(() => services.notifications.addTokenListener.mock.lastCall?.[0](newToken));

  await waitFor(() => expect(getRegisteredTokens(handler)).toEqual(['push-token', 'new-token']));
});

it('retries a failed registration on return to the foreground', async () => {
  const handler = stubApi('POST /push-tokens', replyWithError(503, 'push_unavailable'));
  const { queryClient } = await renderScreen('Alerts');
  await waitFor(() => expect(queryClient.getQueryState(['pushRegistration'])?.status).toBe('error'));

  act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });

  await waitFor(() => expect(handler).toHaveBeenCalledTimes(2));
});

it('shows a trigger that arrives in the foreground', async () => {
  const { services } = await renderScreen('Alerts');
  await screen.findByText('No alerts yet');
  stubApi('GET /alerts', buildAlertOverview([buildAlert({ status: 'triggered' })], [buildTrigger()]));

  act(() => services.notifications.addReceivedListener.mock.lastCall?.[0]({ link: ALERTS_LINK }));

  expect(await screen.findByText('NVDA fell below $170')).toBeOnTheScreen();
});
