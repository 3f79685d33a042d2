import type { QueryClient } from '@tanstack/react-query';

import type * as sdk from './generated/sdk.gen';

type OperationId = keyof typeof sdk;

/** Invalidates the generated queries of these operations, whatever their parameters. */
export async function invalidateOperations(queryClient: QueryClient, operationIds: OperationId[]): Promise<void> {
  await Promise.all(operationIds.map((_id) => queryClient.invalidateQueries({ queryKey: [{ _id }] })));
}
