import { useQuery } from '@tanstack/react-query';

import { listConnectionsOptions } from '@/services/api/generated';

export function useConnectionsQuery() {
  return useQuery({ ...listConnectionsOptions(), select: ({ results }) => results });
}
