import { useEffect, useMemo, useState } from 'react';

import { useQueryClient } from '@tanstack/react-query';
import uuid from 'react-native-uuid';

import type { Message } from '@/services/api/generated';
import { invalidateOperations } from '@/services/api/invalidation';

import { useConversationQuery } from './conversations';
import { flattenMessages, isUnfinished } from './messageCache';
import { useAnswerStream, useAskQuestionMutation, useMessagesQuery } from './messages';

/** A recap has no question, and a question that is being sent has no answer. */
export interface Exchange {
  key: string;
  question?: Message;
  answer?: Message;
}

/** Pairs each answer with its question, oldest first. */
function groupExchanges(newestFirstMessages: Message[]): Exchange[] {
  const exchanges = new Map<string, Exchange>();
  for (const message of newestFirstMessages) {
    const key = message.question_id ?? message.id;
    exchanges.set(key, { ...exchanges.get(key), key, [message.role === 'user' ? 'question' : 'answer']: message });
  }
  return [...exchanges.values()].reverse();
}

/** The state of one conversation. A new conversation is stored on the server with its first question. */
export function useThread(conversationId: string, isExisting: boolean) {
  const queryClient = useQueryClient();
  const [isStored, setIsStored] = useState(isExisting);
  const [draft, setDraft] = useState('');
  const conversationQuery = useConversationQuery(conversationId, isStored);
  const messagesQuery = useMessagesQuery(conversationId, isStored);
  const askMutation = useAskQuestionMutation(conversationId, isStored);
  useAnswerStream(conversationId);

  const exchanges = useMemo(() => groupExchanges(flattenMessages(messagesQuery.data)), [messagesQuery.data]);
  const lastAnswer = exchanges.at(-1)?.answer;
  const finishedAnswerId = askMutation.isSuccess && lastAnswer && !isUnfinished(lastAnswer) ? lastAnswer.id : null;

  // A finished answer sets the conversation's title and preview.
  useEffect(() => {
    if (finishedAnswerId) void invalidateOperations(queryClient, ['getConversation', 'listConversations']);
  }, [finishedAnswerId, queryClient]);

  const failedQuestion = askMutation.isError ? askMutation.variables : undefined;

  function sendQuestion(text: string): void {
    const id = failedQuestion?.text === text ? failedQuestion.id : uuid.v4();
    if (draft.trim() === text) setDraft('');
    askMutation.mutate(
      { id, text },
      { onSuccess: () => setIsStored(true), onError: () => setDraft((currentDraft) => currentDraft || text) },
    );
  }

  return {
    title: conversationQuery.data?.title,
    messagesQuery,
    exchanges,
    draft,
    setDraft,
    sendQuestion,
    isSending: askMutation.isPending,
    sendError: askMutation.error,
    failedQuestion,
  };
}
