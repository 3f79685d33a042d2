import { type UseQueryResult, useQuery } from '@tanstack/react-query';

import { type DisplayCurrency, listCurrenciesOptions } from '@/services/api/generated';

export function useCurrenciesQuery(): UseQueryResult<DisplayCurrency[]> {
  return useQuery({ ...listCurrenciesOptions(), select: ({ results }) => results });
}
