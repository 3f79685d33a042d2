import { waitFor } from '@testing-library/react-native';

import { createCrashReporter } from './crashReporter';

const API_KEY = '0123456789abcdef0123456789abcdef';
const PRIVATE_TEXT_PATTERN = /NVDA|128430|investor@example\.com|Should I sell/;

jest.mock('@react-native-community/netinfo', () => {
  const netInfo = jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock');
  return { __esModule: true, default: netInfo, ...netInfo };
});

// Bugsnag schedules a retry of undelivered reports, which would keep Jest from exiting.
beforeEach(() => jest.useFakeTimers());

const fetchMock = jest.fn();

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue({ ok: true, status: 200, text: async () => '' });
  global.fetch = fetchMock;
  for (const level of ['debug', 'info', 'warn', 'error'] as const) jest.spyOn(console, level).mockImplementation();
});

async function waitForReport(): Promise<string> {
  const findReport = () => fetchMock.mock.calls.find(([url]) => url.includes('notify'))?.[1].body;
  await waitFor(() => expect(findReport()).toBeDefined());
  return findReport();
}

it('reports the error class and stack trace, but no holdings, messages or addresses', async () => {
  const reporter = createCrashReporter(API_KEY);
  await fetch('https://api.plainstake.test/instruments/NVDA');
  console.info('Should I sell?');
  const cause = { email: 'investor@example.com' };
  reporter.reportError(Object.assign(new TypeError('NVDA is worth 128430', { cause }), { question: 'Should I sell?' }));

  const report = await waitForReport();

  expect(report).toContain('TypeError');
  expect(report).toContain('crashReporter.test.ts');
  expect(report).not.toMatch(PRIVATE_TEXT_PATTERN);
});

it('removes the contents of a thrown value that is not an Error', async () => {
  createCrashReporter(API_KEY).reportError({ holdings: [{ symbol: 'NVDA', value: 128430 }] } as unknown as Error);

  expect(await waitForReport()).not.toMatch(PRIVATE_TEXT_PATTERN);
});

it('does not throw when Bugsnag is unreachable', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  expect(() => createCrashReporter(API_KEY).reportError(new Error('failure'))).not.toThrow();
  await waitForReport();
});

it('sends nothing without an API key', () => {
  createCrashReporter(undefined).reportError(new Error('failure'));

  expect(fetchMock).not.toHaveBeenCalled();
});
