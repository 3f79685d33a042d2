import { type InfiniteData, type QueryClient, type QueryKey, replaceEqualDeep } from '@tanstack/react-query';
import { produce } from 'immer';

import { type ListMessagesResponse, type Message, listMessagesInfiniteQueryKey } from '@/services/api/generated';

/** Pages and their messages are ordered newest first. */
export type MessagePages = InfiniteData<ListMessagesResponse>;

const EMPTY_PAGES: MessagePages = { pages: [{ results: [], next: null }], pageParams: [undefined] };

export function getMessagesKey(conversationId: string): QueryKey {
  return listMessagesInfiniteQueryKey({ path: { conversation_id: conversationId } });
}

export function flattenMessages(data: MessagePages | undefined): Message[] {
  return data?.pages.flatMap(({ results }) => results) ?? [];
}

export function isUnfinished({ status }: Message): boolean {
  return status === 'pending' || status === 'streaming';
}

function mapMessages(data: MessagePages, mapPage: (messages: Message[]) => Message[]): MessagePages {
  return { ...data, pages: data.pages.map((page) => ({ ...page, results: mapPage(page.results) })) };
}

/** Responses and socket events can arrive out of order, so a cached message yields only to a newer revision. */
export function keepNewestRevisions(cachedData: MessagePages | undefined, newData: MessagePages): MessagePages {
  const cachedMessages = new Map(flattenMessages(cachedData).map((message) => [message.id, message]));
  const selectNewest = (message: Message): Message => {
    const cachedMessage = cachedMessages.get(message.id);
    return cachedMessage && cachedMessage.revision >= message.revision ? cachedMessage : message;
  };
  const mergedData = mapMessages(newData, (messages) => messages.map(selectNewest));
  return replaceEqualDeep(cachedData, mergedData);
}

/** Replaces the cached message that has the same id, or adds `message` as the newest. */
export function storeMessage(queryClient: QueryClient, message: Message): void {
  queryClient.setQueryData<MessagePages>(getMessagesKey(message.conversation_id), (data = EMPTY_PAGES) => {
    if (flattenMessages(data).some(({ id }) => id === message.id)) {
      return mapMessages(data, (messages) => messages.map((cached) => (cached.id === message.id ? message : cached)));
    }
    return produce(data, (draft) => void draft.pages[0]?.results.unshift(message));
  });
}

export function removeMessage(queryClient: QueryClient, message: Message): void {
  queryClient.setQueryData<MessagePages>(
    getMessagesKey(message.conversation_id),
    (data) => data && mapMessages(data, (messages) => messages.filter(({ id }) => id !== message.id)),
  );
}
