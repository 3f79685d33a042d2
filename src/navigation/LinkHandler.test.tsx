import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton } from '@test/actions';
import { replyNever, stubApi } from '@test/api';
import { buildCurrentUser } from '@test/factories/auth';
import { renderApp } from '@test/render';
import { TEST_SESSION, createFakeServices } from '@test/services';

const ALERTS_LINK = 'plainstake://alerts';
const RESEARCH_LINK = 'plainstake://research/NVDA';

function openSystemLink(url: string): void {
  act(() => jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url }));
}

async function renderSignedOutApp() {
  const app = await renderApp({ services: createFakeServices(null) });
  return { ...app, signIn: () => act(() => app.session.start(TEST_SESSION)) };
}

beforeEach(() => void stubApi('GET /(alerts|instruments).*', replyNever));

it('opens the link that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(RESEARCH_LINK);

  const { getCurrentRoute } = await renderApp();

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Research', params: { symbol: 'NVDA' } }));
});

it('opens the link that launched the app after sign-in', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(RESEARCH_LINK);
  const { signIn, getCurrentRoute } = await renderSignedOutApp();
  expect(getCurrentRoute()?.name).toBe('Welcome');

  await signIn();

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Research'));
});

it('goes back to Portfolio from a link opened after sign-in', async () => {
  const { signIn, getCurrentRoute } = await renderSignedOutApp();
  openSystemLink(RESEARCH_LINK);
  await signIn();

  await pressButton('Back');

  expect(getCurrentRoute()?.name).toBe('Portfolio');
});

it('keeps a pending link when a sign-in redirect arrives', async () => {
  const { signIn, getCurrentRoute } = await renderSignedOutApp();
  openSystemLink(RESEARCH_LINK);
  openSystemLink('plainstake://auth/apple?state=1');

  await signIn();

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Research'));
});

it('holds a link until the disclaimer is accepted', async () => {
  stubApi('GET /me', buildCurrentUser({ disclaimer_accepted_at: null }));
  stubApi('POST /me/disclaimer', buildCurrentUser());
  const { getCurrentRoute } = await renderApp();
  await screen.findByText('Before you start');
  openSystemLink(RESEARCH_LINK);
  expect(getCurrentRoute()?.name).toBe('Disclaimer');

  await pressButton('I understand and accept');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Research'));
});

it('does not throw on a malformed link', async () => {
  await renderSignedOutApp();

  expect(() => openSystemLink('plainstake://research/%E0%A4%A')).not.toThrow();
});

it('opens the link of a notification tapped before sign-in', async () => {
  const { services, signIn, getCurrentRoute } = await renderSignedOutApp();
  act(() => services.notifications.addOpenedListener.mock.lastCall?.[0]({ link: ALERTS_LINK }));

  await signIn();

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Alerts'));
});

it('opens the link of a notification tapped above another screen', async () => {
  const { services, navigate, getCurrentRoute } = await renderApp();
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Portfolio'));
  await navigate('AlertForm');

  act(() => services.notifications.addOpenedListener.mock.lastCall?.[0]({ link: ALERTS_LINK }));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Alerts'));
});

it('opens the link of the notification that launched the app', async () => {
  const services = createFakeServices();
  services.notifications.addOpenedListener.mockImplementationOnce((listener) => {
    listener({ link: ALERTS_LINK });
    return () => {};
  });

  const { getCurrentRoute } = await renderApp({ services });

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Alerts'));
});

it('reports a link to an unknown screen and stays on the current one', async () => {
  const { services, getCurrentRoute } = await renderApp();
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Portfolio'));

  act(() => services.notifications.addOpenedListener.mock.lastCall?.[0]({ link: 'plainstake://unknown' }));

  expect(services.crashReporter.reportError).toHaveBeenCalledTimes(1);
  expect(getCurrentRoute()?.name).toBe('Portfolio');
});
