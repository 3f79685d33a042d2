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
import { useDisclosure } from '@/hooks/useDisclosure';
import type { TabScreenProps } from '@/navigation/types';
import type { Conversation } from '@/services/api/generated';

function NewQuestionComposer({ onAsk }: { onAsk: (question: string) => void }): ReactElement {
  const [draft, setDraft] = useState('');
  const submitQuestion = (question: string) => {
    setDraft('');
    onAsk(question);
  };
  return <QuestionComposer value={draft} onChangeText={setDraft} onSubmit={submitQuestion} />;
}

export function AskScreen({ navigation }: TabScreenProps<'Ask'>): ReactElement {
  const { t } = useTranslation('ask');
  const query = useConversationsQuery();
  const conversations = query.data ?? [];
  const deleteSheet = useDisclosure();
  const [conversationToDelete, setConversationToDelete] = useState<Conversation>();

  const askQuestion = (question: string) => navigation.navigate('Thread', { question });
  const confirmDeletion = (conversation: Conversation) => {
    setConversationToDelete(conversation);
    deleteSheet.open();
  };

  return (
    <>
      <ListScreen
        variant="tab"
        title={t('title')}
        actions={[
          { icon: 'magnify', label: t('search'), onPress: () => navigation.navigate('Search') },
          { icon: 'pencil', label: t('newQuestion'), onPress: () => navigation.navigate('Thread') },
        ]}
        onRefresh={query.refetch}
        header={<NewQuestionComposer onAsk={askQuestion} />}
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
        onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
        ListEmptyComponent={
          <QueryState query={query} skeleton={<SkeletonRows count={5} />}>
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
