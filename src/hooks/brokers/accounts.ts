import { type UseQueryResult, useQuery } from '@tanstack/react-query';

import { type LinkedAccount, listAccountsOptions } from '@/services/api/generated';

export function useAccountsQuery(): UseQueryResult<LinkedAccount[]> {
  return useQuery({ ...listAccountsOptions(), select: ({ results }) => results });
}
