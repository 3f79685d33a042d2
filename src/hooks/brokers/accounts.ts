import { useQuery } from '@tanstack/react-query';

import { listAccountsOptions } from '@/services/api/generated';

export function useAccountsQuery() {
  return useQuery({ ...listAccountsOptions(), select: ({ results }) => results });
}
