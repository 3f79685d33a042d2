import { type UseQueryResult, keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Period } from '@/components/charts/PeriodSelector';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import {
  type InstrumentDetail,
  type InstrumentList,
  type PriceChart,
  type ResearchNotes,
  getInstrumentChartOptions,
  getInstrumentOptions,
  getResearchNotesOptions,
  searchInstrumentsOptions,
} from '@/services/api/generated';
import { invalidateOperations } from '@/services/api/invalidation';

const SEARCH_DELAY_MS = 200;
export const MAX_SEARCH_LENGTH = 80;

/** Searches once typing pauses, and keeps the previous results until the next arrive. Blank text sends no request. */
export function useInstrumentSearchQuery(text: string): UseQueryResult<InstrumentList> {
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  return useQuery({
    ...searchInstrumentsOptions({ query: { query } }),
    enabled: query !== '',
    placeholderData: query === '' ? undefined : keepPreviousData,
    meta: { isPersisted: false },
  });
}

export function useInstrumentQuery(symbol: string): UseQueryResult<InstrumentDetail> {
  return useQuery(getInstrumentOptions({ path: { symbol } }));
}

export function useInstrumentChartQuery(symbol: string, period: Period): UseQueryResult<PriceChart> {
  return useQuery({
    ...getInstrumentChartOptions({ path: { symbol }, query: { period } }),
    placeholderData: keepPreviousData,
  });
}

export function useResearchNotesQuery(symbol: string): UseQueryResult<ResearchNotes> {
  return useQuery(getResearchNotesOptions({ path: { symbol } }));
}

/** Returns a function that reloads everything on the holding and research screens. */
export function useRefreshInstrument(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    invalidateOperations(queryClient, ['getInstrument', 'getInstrumentChart', 'getResearchNotes', 'getHolding']);
}
