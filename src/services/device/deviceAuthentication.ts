import { type LocalAuthenticationError, authenticateAsync } from 'expo-local-authentication';

import type { DeviceAuthentication, DeviceAuthenticationResult } from './types';

const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, DeviceAuthenticationResult>> = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  not_enrolled: 'not_enrolled',
  passcode_not_set: 'not_enrolled',
};

export const deviceAuthentication: DeviceAuthentication = {
  async authenticate(promptMessage) {
    // The system falls back to the passcode where biometrics are unavailable.
    const result = await authenticateAsync({ promptMessage });
    return result.success ? 'success' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
  },
};
