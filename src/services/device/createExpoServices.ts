import { DateTimePicker } from './DateTimePicker';
import { createHostedLoginView } from './HostedLoginView';
import type { BuildSettings } from './buildSettings';
import { createCrashReporter } from './crashReporter';
import { deviceAuthentication } from './deviceAuthentication';
import { createIdentityProviders } from './identityProviders';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { system } from './system';
import { tokenStorage } from './tokenStorage';
import type { DeviceServices } from './types';

export function createExpoServices(settings: BuildSettings): DeviceServices {
  return {
    tokenStorage,
    deviceAuthentication,
    notifications: createNotifications(),
    identityProviders: createIdentityProviders(settings),
    network: createNetwork(),
    system,
    crashReporter: createCrashReporter(settings.bugsnagApiKey),
    HostedLoginView: createHostedLoginView(settings.apiUrl),
    DateTimePicker,
  };
}
