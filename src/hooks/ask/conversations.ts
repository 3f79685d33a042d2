import { type UseQueryResult, useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  type Conversation,
  deleteConversationMutation,
  getConversationOptions,
  listConversationsInfiniteOptions,
} from '@/services/api/generated';
import { invalidateOperations } from '@/services/api/invalidation';

import { getMessagesKey } from './messageCache';

export function useConversationsQuery() {
  return useInfiniteQuery({
    ...listConversationsInfiniteOptions(),
    initialPageParam: {},
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ results }) => results),
  });
}

export function useConversationQuery(conversationId: string, isStored: boolean): UseQueryResult<Conversation> {
  return useQuery({ ...getConversationOptions({ path: { conversation_id: conversationId } }), enabled: isStored });
}

export function useDeleteConversationMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    ...deleteConversationMutation(),
    onSuccess: async (_response, { path }) => {
      queryClient.removeQueries({ queryKey: getMessagesKey(path.conversation_id) });
      await invalidateOperations(queryClient, ['listConversations']);
    },
  });
}
