import { QueryClient, dehydrate } from '@tanstack/react-query';

import { serializeCache } from './offlineCache';

function serializeQueries(queryClient: QueryClient): string {
  const clientState = dehydrate(queryClient, { shouldDehydrateQuery: () => true });
  return serializeCache({ buster: '', timestamp: 0, clientState });
}

it('stores the data of a failed refetch without its error', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['goals'], 'cached goals');
  await queryClient.prefetchQuery({ queryKey: ['goals'], queryFn: () => Promise.reject({ token: 'secret-token' }) });

  const json = serializeQueries(queryClient);

  expect(json).toContain('cached goals');
  expect(json).not.toContain('secret-token');
});

it('drops the least recently updated queries above the size limit', () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['older'], 'x'.repeat(1_000_000), { updatedAt: 1 });
  queryClient.setQueryData(['newer'], 'x'.repeat(1_000_000), { updatedAt: 2 });

  const { queries } = JSON.parse(serializeQueries(queryClient)).clientState;

  expect(queries).toEqual([expect.objectContaining({ queryKey: ['newer'] })]);
});

it('keeps older queries when the latest one alone exceeds the size limit', () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['older'], 'cached portfolio', { updatedAt: 1 });
  queryClient.setQueryData(['newer'], 'x'.repeat(2_000_000), { updatedAt: 2 });

  const { queries } = JSON.parse(serializeQueries(queryClient)).clientState;

  expect(queries).toEqual([expect.objectContaining({ queryKey: ['older'] })]);
});
