import { useQuery } from '@tanstack/react-query';

import { listCurrenciesOptions } from '@/services/api/generated';

export function useCurrenciesQuery() {
  return useQuery({ ...listCurrenciesOptions(), select: ({ results }) => results });
}
