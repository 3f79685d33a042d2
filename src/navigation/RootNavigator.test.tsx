import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { isVersionLower } from '@/hooks/auth/appConfig';
import { replyWithError, stubApi } from '@test/api';
import { buildAppConfig, buildCurrentUser } from '@test/factories/auth';
import { renderApp } from '@test/render';

it('shows the tabs only after the disclaimer is accepted', async () => {
  stubApi('GET /me', buildCurrentUser({ disclaimer_accepted_at: null }));
  stubApi('POST /me/disclaimer', buildCurrentUser());
  const { getCurrentRoute } = await renderApp();
  const acceptButton = await screen.findByRole('button', { name: 'I understand and accept' });
  expect(getCurrentRoute()?.name).toBe('Disclaimer');

  fireEvent.press(acceptButton);

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Portfolio'));
});

it('explains on Welcome that the server refused the session', async () => {
  stubApi('GET /me', replyWithError(401, 'token_not_valid'));
  stubApi('POST /auth/refresh', replyWithError(401, 'token_not_valid'));
  await renderApp();

  expect(await screen.findByText('Your session has ended. Sign in again to continue.')).toBeOnTheScreen();
});

it('offers a retry when the user cannot be loaded', async () => {
  stubApi('GET /me', replyWithError(500, 'error'));
  const { getCurrentRoute } = await renderApp();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  stubApi('GET /me', buildCurrentUser());
  fireEvent.press(retryButton);

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Portfolio'));
});

it('sends a version below the minimum to the store', async () => {
  stubApi('GET /config', buildAppConfig({ minimum_app_version: '1.1.0' }));
  const { services } = await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Update Plainstake' }));

  expect(services.system.openStoreListing).toHaveBeenCalled();
});

it.each([
  ['1.9.0', '1.10.0', true],
  ['1.10.0', '1.9.0', false],
  ['2.0.0', '1.9.9', false],
  ['1.2', '1.2.0', false],
  ['1.2', '1.2.1', true],
])('compares version %s with the minimum %s', (version, minimumVersion, isLower) => {
  expect(isVersionLower(version, minimumVersion)).toBe(isLower);
});
