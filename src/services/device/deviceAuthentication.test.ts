import { type LocalAuthenticationError, authenticateAsync } from 'expo-local-authentication';

import { deviceAuthentication } from './deviceAuthentication';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

it('leaves the passcode fallback on', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await deviceAuthentication.authenticate('Confirm 2 orders')).toBe('success');
  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Confirm 2 orders' });
});

it.each<[LocalAuthenticationError, string]>([
  ['user_cancel', 'cancelled'],
  ['passcode_not_set', 'not_enrolled'],
  ['not_enrolled', 'not_enrolled'],
  ['lockout', 'failed'],
])('maps the error %s to %s', async (error, expectedResult) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await deviceAuthentication.authenticate('Confirm order')).toBe(expectedResult);
});
