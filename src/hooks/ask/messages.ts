import { useEffect } from 'react';

import {
  type UseInfiniteQueryResult,
  type UseMutationResult,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { useSession } from '@/hooks/auth/session';
import { useIsOnline } from '@/hooks/useIsOnline';
import { openAnswerSocket } from '@/services/api/answerSocket';
import {
  type Message,
  type Options,
  type RetryAnswerData,
  askQuestion,
  createConversation,
  getConversationQueryKey,
  listMessages,
  retryAnswerMutation,
} from '@/services/api/generated';
import { invalidateOperations } from '@/services/api/invalidation';

import { getDraft, storeDraft } from './drafts';
import {
  type MessagePages,
  flattenMessages,
  getMessagesKey,
  isUnfinished,
  keepNewestRevisions,
  removeMessage,
  storeMessage,
} from './messageCache';

/** Every cache update restarts this interval, so an answer is refetched only while no socket event arrives. */
const UNFINISHED_ANSWER_REFETCH_MS = 1500;

export interface Question {
  id: string;
  text: string;
}

export function useMessagesQuery(conversationId: string, isStored: boolean): UseInfiniteQueryResult<MessagePages> {
  return useInfiniteQuery({
    queryKey: getMessagesKey(conversationId),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listMessages({ path: { conversation_id: conversationId }, query: { cursor }, signal })).data,
    enabled: isStored,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    structuralSharing: (cachedData, newData) =>
      keepNewestRevisions(cachedData as MessagePages | undefined, newData as MessagePages),
    refetchInterval: ({ state }) => flattenMessages(state.data).some(isUnfinished) && UNFINISHED_ANSWER_REFETCH_MS,
  });
}

/** Applies the socket's events for `conversationId` to the cache while the calling component is mounted. */
export function useAnswerStream(conversationId: string): void {
  const session = useSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    return openAnswerSocket(session, (event) => {
      if (event.type === 'ready') {
        // Events sent before this point were not delivered.
        void queryClient.invalidateQueries({ queryKey: getMessagesKey(conversationId) });
      } else if (event.conversation.id === conversationId) {
        storeMessage(queryClient, event.message);
        queryClient.setQueryData(
          getConversationQueryKey({ path: { conversation_id: conversationId } }),
          event.conversation,
        );
      }
    });
  }, [session, queryClient, conversationId, isOnline]);
}

function buildQuestionMessage(conversationId: string, question: Question): Message {
  return {
    ...question,
    conversation_id: conversationId,
    created_at: new Date().toISOString(),
    role: 'user',
    status: 'complete',
    revision: 0,
    question_id: null,
    error_code: null,
    intent: null,
    period: null,
    symbols: [],
    sections: [],
    options: [],
    steps: [],
    reasoning: '',
    sources: [],
    follow_ups: [],
    disclaimer: null,
  };
}

/** Both requests carry ids from the app, so repeating a question whose response was lost stores it once. */
export function useAskQuestionMutation(
  conversationId: string,
  isStored: boolean,
  draftId: string,
): UseMutationResult<Message, Error, Question> {
  const queryClient = useQueryClient();
  const queryKey = getMessagesKey(conversationId);
  return useMutation({
    mutationFn: async (question: Question) => {
      if (!isStored) await createConversation({ body: { id: conversationId } });
      return (await askQuestion({ path: { conversation_id: conversationId }, body: question })).data;
    },
    onMutate: async (question) => {
      if (getDraft(queryClient, draftId).trim() === question.text) storeDraft(queryClient, draftId, '');
      await queryClient.cancelQueries({ queryKey });
      storeMessage(queryClient, buildQuestionMessage(conversationId, question));
    },
    onSuccess: (answer, question) => {
      // A refetch during the request can have dropped the question.
      storeMessage(queryClient, buildQuestionMessage(conversationId, question));
      storeMessage(queryClient, answer);
      void invalidateOperations(queryClient, ['listMessages', 'listConversations']);
    },
    onError: (_error, question) => {
      if (!getDraft(queryClient, draftId)) storeDraft(queryClient, draftId, question.text);
      removeMessage(queryClient, buildQuestionMessage(conversationId, question));
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useRetryAnswerMutation(): UseMutationResult<Message, Error, Options<RetryAnswerData>> {
  const queryClient = useQueryClient();
  return useMutation({ ...retryAnswerMutation(), onSuccess: (answer) => storeMessage(queryClient, answer) });
}
