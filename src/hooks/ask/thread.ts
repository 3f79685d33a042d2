import { useEffect, useMemo, useState } from 'react';

import { type UseInfiniteQueryResult, useQueryClient } from '@tanstack/react-query';
import uuid from 'react-native-uuid';

import type { Message } from '@/services/api/generated';
import { invalidateOperations } from '@/services/api/invalidation';

import { useConversationQuery } from './conversations';
import { NEW_CONVERSATION_DRAFT_ID, storeDraft } from './drafts';
import { type MessagePages, flattenMessages, isUnfinished } from './messageCache';
import { type Question, useAnswerStream, useAskQuestionMutation, useMessagesQuery } from './messages';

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

interface ThreadState {
  title?: string;
  messagesQuery: UseInfiniteQueryResult<MessagePages>;
  exchanges: Exchange[];
  draftId: string;
  setDraft: (text: string) => void;
  sendQuestion: (text: string) => void;
  isSending: boolean;
  sendError: Error | null;
  failedQuestion?: Question;
}

/** The state of one conversation. A new conversation is stored on the server with its first question. */
export function useThread(conversationId: string, isExisting: boolean): ThreadState {
  const queryClient = useQueryClient();
  const [isStored, setIsStored] = useState(isExisting);
  const draftId = isStored ? conversationId : NEW_CONVERSATION_DRAFT_ID;
  const conversationQuery = useConversationQuery(conversationId, isStored);
  const messagesQuery = useMessagesQuery(conversationId, isStored);
  const askMutation = useAskQuestionMutation(conversationId, isStored, draftId);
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
    askMutation.mutate({ id, text }, { onSuccess: () => setIsStored(true) });
  }

  return {
    title: conversationQuery.data?.title,
    messagesQuery,
    exchanges,
    draftId,
    setDraft: (text) => storeDraft(queryClient, draftId, text),
    sendQuestion,
    isSending: askMutation.isPending,
    sendError: askMutation.error,
    failedQuestion,
  };
}
