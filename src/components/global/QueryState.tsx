import type { ReactElement, ReactNode } from 'react';

import { type QueryFilters, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '@/components/base/ErrorState';

import { SlowRequestBanner } from './SlowRequestBanner';

const QUERIES_WITHOUT_DATA: QueryFilters = { type: 'active', predicate: ({ state }) => state.data === undefined };

/** The part of a TanStack Query result that QueryState reads. */
export interface Query<Data> {
  data: Data | undefined;
  isError: boolean;
  isPaused: boolean;
  isFetching: boolean;
  isPlaceholderData?: boolean;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: Query<Data>;
  skeleton: ReactNode;
  errorMessage?: string;
  children: (data: Data) => ReactNode;
}

function LoadingState({ onRetry, children }: { onRetry: () => void; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <SlowRequestBanner onRetry={onRetry} />
      <View accessible aria-busy aria-label={t('states.loading')} className="gap-3">
        {children}
      </View>
    </View>
  );
}

/** Renders a query's data whenever there is any, so that a refresh or a failed refetch never blanks it. */
export function QueryState<Data>({ query, skeleton, errorMessage, children }: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  // Placeholder data belongs to another request, and must not stand in for one that is paused offline.
  if (query.data !== undefined && !(query.isPlaceholderData && query.isPaused)) return children(query.data);

  // refetch() joins a first request that is still in flight, so that request is cancelled beforehand.
  async function restartRequest(): Promise<void> {
    await queryClient.cancelQueries(QUERIES_WITHOUT_DATA);
    await queryClient.refetchQueries(QUERIES_WITHOUT_DATA);
  }

  if (query.isPaused) return <ErrorState icon="cloud-off-outline" message={t('states.offlineWithoutData')} />;
  if (query.isError && !query.isFetching) return <ErrorState message={errorMessage} onRetry={() => query.refetch()} />;
  return <LoadingState onRetry={() => void restartRequest()}>{skeleton}</LoadingState>;
}
