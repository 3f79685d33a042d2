import type { AppConfig, CurrentUser } from '@/services/api/generated';

export function buildAppConfig(overrides: Partial<AppConfig> = {}): AppConfig {
  return { minimum_app_version: '1.0.0', is_apple_enabled: true, is_google_enabled: true, ...overrides };
}

export function buildCurrentUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: 'user-1',
    email: 'investor@example.com',
    display_currency: 'USD',
    time_zone: 'America/New_York',
    disclaimer_accepted_at: '2026-01-05T15:00:00Z',
    has_connection: true,
    ...overrides,
  };
}
