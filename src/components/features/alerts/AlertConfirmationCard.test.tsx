import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AlertSummary } from '@/services/api/generated';
import { stubApi } from '@test/api';
import { buildAlert, buildAlertDraft, buildAlertOverview } from '@test/factories/alerts';
import { renderWithProviders } from '@test/render';
import { createFakeServices } from '@test/services';

import { AlertConfirmationCard } from './AlertConfirmationCard';

const draft = buildAlertDraft();

function renderCard(alert: AlertSummary | null, currentAlerts: AlertSummary[]) {
  stubApi('GET /alerts', buildAlertOverview(currentAlerts));
  const services = createFakeServices();
  services.notifications.getPermission.mockResolvedValue('undetermined');
  const outcome = alert ? 'created' : 'needs_confirmation';
  return renderWithProviders(<AlertConfirmationCard result={{ outcome, alert, draft }} />, { services });
}

it('shows the alert as removed after undo', async () => {
  stubApi('DELETE /alerts/{alert_id}', () => {
    stubApi('GET /alerts', buildAlertOverview());
    return {};
  });
  await renderCard(buildAlert(), [buildAlert()]);

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Removed')).toBeOnTheScreen();
});

it('shows a later edit of the alert', async () => {
  await renderCard(buildAlert(), [buildAlert({ threshold: '160' })]);

  expect(await screen.findByText('NVDA below $160')).toBeOnTheScreen();
});

it('opens the form with an ambiguous draft', async () => {
  const { getCurrentRoute } = await renderCard(null, []);

  fireEvent.press(screen.getByRole('button', { name: 'Finish this alert' }));

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'AlertForm', params: { draft } }));
});

it('shows the alert that the form saved from its draft', async () => {
  await renderCard(null, [buildAlert({ source_text: draft.source_text })]);

  expect(await screen.findByText('Alert set')).toBeOnTheScreen();
});

it('asks for notification permission for a new alert', async () => {
  const alert = buildAlert({ created_at: new Date().toISOString() });

  const { services } = await renderCard(alert, [alert]);

  await waitFor(() => expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1));
});

it('does not ask for notification permission in an old conversation', async () => {
  const { services } = await renderCard(buildAlert(), []);

  await screen.findByText('Removed');

  expect(services.notifications.requestPermission).not.toHaveBeenCalled();
});
