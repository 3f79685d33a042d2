import {
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  type Conversation,
  type DeleteConversationData,
  type Options,
  deleteConversationMutation,
  getConversationOptions,
  listConversationsInfiniteOptions,
} from '@/services/api/generated';
import { invalidateOperations } from '@/services/api/invalidation';

import { storeDraft } from './drafts';
import { getMessagesKey } from './messageCache';

export function useConversationsQuery(): UseInfiniteQueryResult<Conversation[]> {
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

export function useDeleteConversationMutation(): UseMutationResult<void, Error, Options<DeleteConversationData>> {
  const queryClient = useQueryClient();
  return useMutation({
    ...deleteConversationMutation(),
    onSuccess: async (_response, { path }) => {
      queryClient.removeQueries({ queryKey: getMessagesKey(path.conversation_id) });
      storeDraft(queryClient, path.conversation_id, '');
      await invalidateOperations(queryClient, ['listConversations']);
    },
  });
}
