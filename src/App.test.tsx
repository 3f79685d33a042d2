import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, dehydrate, useQueryClient } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { getCurrentUserQueryKey, getPortfolioQueryKey } from '@/services/api/generated';
import { client } from '@/services/api/generated/client.gen';
import { TEST_API_URL, replyNever, stubApi } from '@test/api';
import { buildCurrentUser } from '@test/factories/auth';
import { buildPortfolio } from '@test/factories/portfolio';
import { TEST_SESSION, createFakeServices } from '@test/services';

import { App } from './App';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

// Longer than the persister's throttle interval.
const SAVE_DELAY_MS = 2000;

async function storeCachedPortfolio(appVersion: string) {
  client.setConfig({ baseURL: TEST_API_URL });
  const queryClient = new QueryClient();
  queryClient.setQueryData(getCurrentUserQueryKey(), buildCurrentUser());
  queryClient.setQueryData(getPortfolioQueryKey({ query: {} }), buildPortfolio());
  const cache = {
    buster: `${appVersion}:${TEST_SESSION.id}`,
    timestamp: Date.now(),
    clientState: dehydrate(queryClient),
  };
  await AsyncStorage.setItem('REACT_QUERY_OFFLINE_CACHE', JSON.stringify(cache));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('hides the splash screen only once the cached portfolio is rendered', async () => {
  const services = createFakeServices();
  await storeCachedPortfolio(services.system.appVersion);
  stubApi('GET /.*', replyNever);
  let hasTotalAtHide: boolean | undefined;
  jest.mocked(SplashScreen.hide).mockImplementation(() => {
    hasTotalAtHide = screen.queryByText('$1,000.00') !== null;
  });

  render(<App apiUrl={TEST_API_URL} services={services} />);

  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalledTimes(1));
  expect(hasTotalAtHide).toBe(true);
});

it('stops saving the offline cache once it unmounts', async () => {
  const services = createFakeServices();
  await storeCachedPortfolio(services.system.appVersion);
  stubApi('GET /.*', replyNever);
  const onRender = jest.fn<void, [QueryClient]>();
  function QueryClientProbe() {
    onRender(useQueryClient());
    return null;
  }
  render(
    <App apiUrl={TEST_API_URL} services={services}>
      <QueryClientProbe />
    </App>,
  );
  await screen.findByText('$1,000.00');

  screen.unmount();
  await act(() => jest.advanceTimersByTimeAsync(SAVE_DELAY_MS));
  onRender.mock.lastCall?.[0].clear();
  await act(() => jest.advanceTimersByTimeAsync(SAVE_DELAY_MS));

  expect(await AsyncStorage.getItem('REACT_QUERY_OFFLINE_CACHE')).toContain('getPortfolio');
});
