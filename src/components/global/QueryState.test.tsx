import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Text } from '@/components/base/Text';
import { replyNever } from '@test/api';

import { QueryState } from './QueryState';
import { SLOW_REQUEST_TIMEOUT_MS } from './SlowRequestBanner';

function Total({ fetchTotal }: { fetchTotal: () => Promise<string> }) {
  const query = useQuery({ queryKey: ['total'], queryFn: fetchTotal });
  return (
    <QueryState query={query} skeleton={null}>
      {(total) => <Text>{total}</Text>}
    </QueryState>
  );
}

function renderTotal(fetchTotal: () => Promise<string>) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  render(
    <QueryClientProvider client={queryClient}>
      <Total fetchTotal={fetchTotal} />
    </QueryClientProvider>,
  );
  return queryClient;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('QueryState', () => {
  it('offers no retry before the timeout', () => {
    renderTotal(jest.fn().mockImplementation(replyNever));

    act(() => jest.advanceTimersByTime(SLOW_REQUEST_TIMEOUT_MS - 1));

    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('restarts a request that is still pending after the timeout', async () => {
    renderTotal(jest.fn().mockImplementationOnce(replyNever).mockResolvedValue('$5'));
    act(() => jest.advanceTimersByTime(SLOW_REQUEST_TIMEOUT_MS));

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('$5')).toBeVisible();
  });

  it('retries a failed request', async () => {
    renderTotal(jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue('$5'));

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('$5')).toBeVisible();
  });

  it('keeps the data when a refetch fails', async () => {
    const queryClient = renderTotal(jest.fn().mockResolvedValueOnce('$5').mockRejectedValue(new Error('failed')));
    await screen.findByText('$5');

    await queryClient.refetchQueries();
    act(() => jest.runOnlyPendingTimers());

    expect(screen.getByText('$5')).toBeVisible();
  });
});
