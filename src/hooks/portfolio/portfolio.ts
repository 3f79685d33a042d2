import { useEffect, useRef } from 'react';

import {
  type QueryClient,
  type UseQueryResult,
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { Period } from '@/components/charts/PeriodSelector';
import {
  type ConcentrationDetail,
  type DailyMovers,
  type HoldingDetail,
  type Performance,
  type PerformanceDetail,
  type Portfolio,
  type PortfolioAccount,
  type WeekSummary,
  getConcentrationDetailOptions,
  getDailyMoversOptions,
  getHoldingOptions,
  getPerformanceDetailOptions,
  getPerformanceOptions,
  getPortfolioOptions,
  getWeekSummaryOptions,
} from '@/services/api/generated';
import { invalidateOperations } from '@/services/api/invalidation';

const FIRST_SYNC_POLL_INTERVAL_MS = 2000;

function invalidatePortfolio(queryClient: QueryClient): Promise<void> {
  return invalidateOperations(queryClient, [
    'getPortfolio',
    'getPerformance',
    'getPerformanceDetail',
    'getConcentrationDetail',
    'getDailyMovers',
    'getWeekSummary',
    'getHolding',
  ]);
}

function isFirstSyncRunning({ connections, as_of, history_progress }: Portfolio): boolean {
  return history_progress !== null || (connections.length > 0 && as_of === null);
}

/** In every query here, an undefined `accountId` selects all accounts. */
export function usePortfolioQuery(accountId?: string): UseQueryResult<Portfolio> {
  return useQuery({
    ...getPortfolioOptions({ query: { account_id: accountId } }),
    refetchInterval: ({ state }) =>
      state.data && isFirstSyncRunning(state.data) ? FIRST_SYNC_POLL_INTERVAL_MS : false,
  });
}

/** Returns undefined for all accounts, and for an account whose connection was removed. */
export function useSelectedAccount(accountId: string | undefined): PortfolioAccount | undefined {
  const { data } = useQuery({
    ...getPortfolioOptions({ query: { account_id: undefined } }),
    enabled: accountId !== undefined,
  });
  return data?.accounts.find(({ id }) => id === accountId);
}

/** Reads the portfolio from the cache, without a request. */
export function useCachedPortfolioQuery(accountId?: string): UseQueryResult<Portfolio> {
  return useQuery({ ...getPortfolioOptions({ query: { account_id: accountId } }), enabled: false });
}

/** Reloads when a first sync ends, because figures loaded while it ran lack the new account's history. */
export function useInvalidateAfterFirstSync(portfolio: Portfolio | undefined): void {
  const queryClient = useQueryClient();
  const isRunning = portfolio !== undefined && isFirstSyncRunning(portfolio);
  const wasRunningRef = useRef(false);
  useEffect(() => {
    if (wasRunningRef.current && !isRunning) void invalidatePortfolio(queryClient);
    wasRunningRef.current = isRunning;
  }, [isRunning, queryClient]);
}

export function usePerformanceQuery(period: Period, accountId?: string): UseQueryResult<Performance> {
  return useQuery({
    ...getPerformanceOptions({ query: { period, account_id: accountId } }),
    placeholderData: keepPreviousData,
  });
}

export function usePerformanceDetailQuery(period: Period, accountId?: string): UseQueryResult<PerformanceDetail> {
  return useQuery({
    ...getPerformanceDetailOptions({ query: { period, account_id: accountId } }),
    placeholderData: keepPreviousData,
  });
}

export function useConcentrationQuery(accountId?: string): UseQueryResult<ConcentrationDetail> {
  return useQuery(getConcentrationDetailOptions({ query: { account_id: accountId } }));
}

export function useDailyMoversQuery(accountId?: string): UseQueryResult<DailyMovers> {
  return useQuery(getDailyMoversOptions({ query: { account_id: accountId } }));
}

export function useWeekSummaryQuery(accountId?: string): UseQueryResult<WeekSummary> {
  return useQuery(getWeekSummaryOptions({ query: { account_id: accountId } }));
}

export function useHoldingQuery(symbol: string, accountId?: string): UseQueryResult<HoldingDetail> {
  return useQuery(getHoldingOptions({ path: { symbol }, query: { account_id: accountId } }));
}
