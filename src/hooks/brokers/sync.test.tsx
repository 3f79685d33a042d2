import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SLOW_REQUEST_TIMEOUT_MS } from '@/components/global/SlowRequestBanner';
import { BROKER_REQUEST_TIMEOUT_MS } from '@/services/api/client';
import { client } from '@/services/api/generated/client.gen';
import { replyNever, replyWithError, stubApi } from '@test/api';
import { buildConnection } from '@test/factories/brokers';
import { renderWithProviders } from '@test/render';

import { useConnectionsQuery } from './connections';
import { useSyncConnections } from './sync';

const SLOW_SYNC_MESSAGE = 'Your broker is slow today. Your holdings will update when it answers.';

function ConnectionCount() {
  const syncConnections = useSyncConnections();
  const { data: connections } = useConnectionsQuery();
  return <Text onPress={syncConnections}>{`Connections: ${connections?.length}`}</Text>;
}

async function startSync() {
  fireEvent.press(await screen.findByText('Connections: 0'));
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(async () => {
  stubApi('GET /connections', { results: [] });
  await renderWithProviders(<ConnectionCount />);
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it('gives the request the timeout for broker requests', async () => {
  const sync = stubApi('POST /sync');
  const post = jest.spyOn(client, 'post');

  await startSync();
  await waitFor(() => expect(sync).toHaveBeenCalled());

  expect(post.mock.lastCall?.[0]).toMatchObject({ url: '/sync', timeout: BROKER_REQUEST_TIMEOUT_MS });
});

it('says that a slow sync continues', async () => {
  stubApi('POST /sync', replyNever);

  await startSync();
  await advanceTime(SLOW_REQUEST_TIMEOUT_MS);

  expect(screen.getByText(SLOW_SYNC_MESSAGE)).toBeOnTheScreen();
});

it('reloads the data when a slow sync ends', async () => {
  const syncDurationMs = 3 * SLOW_REQUEST_TIMEOUT_MS;
  stubApi('POST /sync', () => new Promise((resolve) => setTimeout(resolve, syncDurationMs)));

  await startSync();
  stubApi('GET /connections', { results: [buildConnection()] });
  await advanceTime(syncDurationMs);

  expect(await screen.findByText('Connections: 1')).toBeOnTheScreen();
});

it('starts no second sync while one is running', async () => {
  const sync = stubApi('POST /sync', replyNever);
  await startSync();
  await advanceTime(SLOW_REQUEST_TIMEOUT_MS);

  await startSync();
  await advanceTime(SLOW_REQUEST_TIMEOUT_MS);

  expect(sync).toHaveBeenCalledTimes(1);
});

it('explains a refused sync', async () => {
  stubApi('POST /sync', replyWithError(429, 'throttled'));

  await startSync();

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
});
