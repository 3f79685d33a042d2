import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/base/ErrorState';
import { GroupedItem } from '@/components/base/GroupedItem';
import { SectionLabel } from '@/components/base/SectionLabel';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { ConversationRow } from '@/components/features/ask/ConversationRow';
import { DeleteConversationSheet } from '@/components/features/ask/DeleteConversationSheet';
import { QuestionComposer } from '@/components/features/ask/QuestionComposer';
import { Suggestions } from '@/components/features/ask/Suggestions';
import { ListScreen } from '@/components/global/ListScreen';
import { QueryState } from '@/components/global/QueryState';
import { useConversationsQuery } from '@/hooks/ask/conversations';
import { NEW_CONVERSATION_DRAFT_ID } from '@/hooks/ask/drafts';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { TabScreenProps } from '@/navigation/types';
import type { Conversation } from '@/services/api/generated';

export function AskScreen({ navigation }: TabScreenProps<'Ask'>): ReactElement {
  const { t } = useTranslation('ask');
  const query = useConversationsQuery();
  const conversations = query.data ?? [];
  const deleteSheet = useDisclosure();
  const [conversationToDelete, setConversationToDelete] = useState<Conversation>();

  const askQuestion = (question: string): void => navigation.navigate('Thread', { question });
  const confirmDeletion = (conversation: Conversation): void => {
    setConversationToDelete(conversation);
    deleteSheet.open();
  };
  const loadOlderConversations = (): void => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };

  return (
    <>
      <ListScreen
        variant="tab"
        title={t('title')}
        actions={[
          { icon: 'magnify', label: t('search'), onPress: () => navigation.navigate('Search') },
          { icon: 'square-edit-outline', label: t('newQuestion'), onPress: () => navigation.navigate('Thread') },
        ]}
        onRefresh={query.refetch}
        header={<QuestionComposer draftId={NEW_CONVERSATION_DRAFT_ID} onSubmit={askQuestion} />}
        data={conversations}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <>
            {index === 0 && <SectionLabel title={t('earlierQuestions')} />}
            <GroupedItem isFirst={index === 0} isLast={index === conversations.length - 1}>
              <ConversationRow key={item.id} conversation={item} onDelete={() => confirmDeletion(item)} />
            </GroupedItem>
          </>
        )}
        onEndReached={loadOlderConversations}
        ListEmptyComponent={
          <QueryState query={query} errorMessage={t('conversations.loadFailed')} skeleton={<SkeletonRows count={5} />}>
            {() => <Suggestions title={t('intro.tryAsking')} onAsk={askQuestion} />}
          </QueryState>
        }
        ListFooterComponent={
          query.isFetchNextPageError ? (
            <ErrorState message={t('conversations.loadMoreFailed')} onRetry={() => query.fetchNextPage()} />
          ) : null
        }
      />
      {conversationToDelete && (
        <DeleteConversationSheet
          conversation={conversationToDelete}
          isOpen={deleteSheet.isOpen}
          onClose={deleteSheet.close}
        />
      )}
    </>
  );
}
