import { type UseQueryResult, useQuery } from '@tanstack/react-query';

import { type SuggestionList, listSuggestionsOptions } from '@/services/api/generated';

export function useSuggestionsQuery(): UseQueryResult<SuggestionList> {
  return useQuery(listSuggestionsOptions());
}
