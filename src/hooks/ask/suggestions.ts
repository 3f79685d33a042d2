import { useQuery } from '@tanstack/react-query';

import { listSuggestionsOptions } from '@/services/api/generated';

export function useSuggestionsQuery() {
  return useQuery(listSuggestionsOptions());
}
