import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AlertSummary, AlertTriggerSummary } from '@/services/api/generated';
import type { NotificationPermission } from '@/services/device/types';
import { pressButton } from '@test/actions';
import { replyWithError, stubApi } from '@test/api';
import { buildAlert, buildAlertDraft, buildAlertOverview, buildTrigger } from '@test/factories/alerts';
import { renderScreen, setOnline } from '@test/render';
import { createFakeServices } from '@test/services';

const CREATED_RESULT = { outcome: 'created', alert: buildAlert(), draft: buildAlertDraft() };

function stubOverview(alerts: AlertSummary[] = [], triggers: AlertTriggerSummary[] = []) {
  stubApi('GET /alerts', buildAlertOverview(alerts, triggers));
}

function renderWithPermission(permission: NotificationPermission) {
  const services = createFakeServices();
  services.notifications.getPermission.mockResolvedValue(permission);
  return renderScreen('Alerts', { services });
}

async function submitText(text: string) {
  await screen.findByText('No alerts yet');
  fireEvent.changeText(screen.getByLabelText('Describe an alert'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Set alert' }));
}

async function runRowAction(actionName: string) {
  fireEvent(await screen.findByText('NVDA below $170'), 'accessibilityAction', { nativeEvent: { actionName } });
}

beforeEach(() => stubOverview());

it('fills the composer with a selected example', async () => {
  await renderScreen('Alerts');

  fireEvent.press(await screen.findByText('Ping me if Tesla moves 5% in a day'));

  expect(screen.getByLabelText('Describe an alert')).toHaveDisplayValue('Ping me if Tesla moves 5% in a day');
});

it('lists an alert created from text and clears the composer', async () => {
  stubApi('POST /alerts/from-text', () => {
    stubOverview([buildAlert()]);
    return CREATED_RESULT;
  });
  await renderScreen('Alerts');

  await submitText('nvidia under 170');

  expect(await screen.findByText('Now $187.30 · 9.2% away')).toBeOnTheScreen();
  expect(screen.getByLabelText('Describe an alert')).toHaveDisplayValue('');
});

it('deletes a new alert on undo', async () => {
  stubApi('POST /alerts/from-text', CREATED_RESULT);
  const deleteHandler = stubApi('DELETE /alerts/{alert_id}', {});
  await renderScreen('Alerts');
  await submitText('nvidia under 170');

  await pressButton('Undo');

  expect(await screen.findByText('Alert deleted')).toBeOnTheScreen();
  expect(deleteHandler).toHaveBeenCalledTimes(1);
});

it('opens the form for ambiguous text', async () => {
  const draft = buildAlertDraft();
  stubApi('POST /alerts/from-text', { outcome: 'needs_confirmation', alert: null, draft });
  const { getCurrentRoute } = await renderScreen('Alerts');

  await submitText(draft.source_text);

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'AlertForm', params: { draft } }));
});

it('keeps the text when the request fails', async () => {
  stubApi('POST /alerts/from-text', replyWithError(409, 'alert_storage_full'));
  await renderScreen('Alerts');

  await submitText('nvidia under 170');

  expect(await screen.findByText(/Delete some old alerts/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Describe an alert')).toHaveDisplayValue('nvidia under 170');
});

it('asks for notification permission at the first alert and not before', async () => {
  stubApi('POST /alerts/from-text', CREATED_RESULT);
  const { services } = await renderWithPermission('undetermined');
  await screen.findByText('No alerts yet');
  expect(services.notifications.requestPermission).not.toHaveBeenCalled();

  await submitText('nvidia under 170');

  await waitFor(() => expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1));
});

it('links to system settings when notifications are denied', async () => {
  const { services } = await renderWithPermission('denied');

  fireEvent.press(await screen.findByText('Open system settings'));

  expect(services.system.openAppSettings).toHaveBeenCalled();
});

it('moves a paused alert to its own section', async () => {
  stubOverview([buildAlert()]);
  stubApi('POST /alerts/{alert_id}/pause', () => {
    stubOverview([buildAlert({ status: 'paused' })]);
    return buildAlert({ status: 'paused' });
  });
  await renderScreen('Alerts');

  await runRowAction('Pause');

  expect(await screen.findByRole('button', { name: 'Resume NVDA below $170' })).toBeOnTheScreen();
});

it('deletes an alert only after confirmation', async () => {
  stubOverview([buildAlert()]);
  const deleteHandler = stubApi('DELETE /alerts/{alert_id}', {});
  await renderScreen('Alerts');
  await runRowAction('Delete');
  expect(deleteHandler).not.toHaveBeenCalled();
  stubOverview();

  await pressButton('Delete alert');

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
});

it('explains why re-arming was refused at the limit', async () => {
  stubOverview([buildAlert({ status: 'triggered' })], [buildTrigger()]);
  stubApi('POST /alerts/{alert_id}/activate', replyWithError(409, 'alert_limit_reached'));
  await renderScreen('Alerts');

  await pressButton('Re-arm NVDA fell below $170');

  expect(await screen.findByText(/Pause or delete one/)).toBeOnTheScreen();
});

it('disables creation at the limit of active alerts', async () => {
  stubApi('GET /alerts', { ...buildAlertOverview([buildAlert()]), active_limit: 1 });
  await renderScreen('Alerts');

  expect(await screen.findByText(/Pause or delete one to add another/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New alert' })).toBeDisabled();
});

it('keeps the list and disables creation with a reason while offline', async () => {
  stubOverview([buildAlert()]);
  await renderScreen('Alerts');
  await screen.findByText('NVDA below $170');

  setOnline(false);

  expect(screen.getByText(/can’t add or change them/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Describe an alert')).toBeDisabled();
  expect(screen.getByText('NVDA below $170')).toBeOnTheScreen();
});

it('loads the list on retry after a failure', async () => {
  stubApi('GET /alerts', replyWithError(500, 'error'));
  await renderScreen('Alerts');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  stubOverview([buildAlert()]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('NVDA below $170')).toBeOnTheScreen();
});
