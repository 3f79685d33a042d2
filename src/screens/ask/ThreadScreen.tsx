import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import uuid from 'react-native-uuid';

import { EmptyState } from '@/components/base/EmptyState';
import type { IconAction } from '@/components/base/IconButton';
import { Skeleton } from '@/components/base/Skeleton';
import { SkeletonCard } from '@/components/base/SkeletonCard';
import { ExchangeList } from '@/components/features/ask/ExchangeList';
import { QuestionComposer } from '@/components/features/ask/QuestionComposer';
import { ThreadIntro } from '@/components/features/ask/Suggestions';
import { Banner } from '@/components/global/Banner';
import { FixedScreen } from '@/components/global/FixedScreen';
import { QueryState } from '@/components/global/QueryState';
import { useThread } from '@/hooks/ask/thread';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getErrorMessage, getErrorStatus } from '@/services/api/errors';

function ThreadSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-10 w-3/5 self-end rounded-[20px]" />
      <Skeleton className="h-4 w-full" />
      <Skeleton className="h-4 w-4/5" />
      <SkeletonCard height={160} />
    </>
  );
}

function MissingConversation(): ReactElement {
  const { t } = useTranslation('ask');
  const navigation = useAppNavigation();
  return (
    <FixedScreen title={t('title')}>
      <EmptyState
        icon="forum"
        title={t('conversations.missingTitle')}
        message={t('conversations.missingMessage')}
        action={{ label: t('newQuestion'), onPress: () => navigation.replace('Thread') }}
      />
    </FixedScreen>
  );
}

interface ThreadProps {
  conversationId: string;
  isExisting: boolean;
  initialQuestion?: string;
}

function Thread({ conversationId, isExisting, initialQuestion }: ThreadProps): ReactElement {
  const { t } = useTranslation(['ask', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const thread = useThread(conversationId, isExisting);
  const { messagesQuery, exchanges, failedQuestion } = thread;
  const isEmpty = exchanges.length === 0;
  const isNew = isEmpty && !isExisting;

  const askQuestion = (text: string): void => {
    if (thread.isSending) return;
    Keyboard.dismiss();
    thread.sendQuestion(text);
  };
  const startWithQuestion = useEffectEvent((text: string) => (isOnline ? askQuestion(text) : thread.setDraft(text)));
  useEffect(() => {
    if (initialQuestion) startWithQuestion(initialQuestion);
  }, [initialQuestion]);

  if (getErrorStatus(messagesQuery.error) === 404) return <MissingConversation />;

  const loadOlderMessages = (): void => {
    if (messagesQuery.hasNextPage) void messagesQuery.fetchNextPage({ cancelRefetch: false });
  };
  const headerAction: IconAction = isNew
    ? { icon: 'history', label: t('earlierQuestions'), onPress: () => navigation.popTo('Tabs', { screen: 'Ask' }) }
    : { icon: 'square-edit-outline', label: t('newQuestion'), onPress: () => navigation.replace('Thread') };
  const intro = <ThreadIntro onAsk={askQuestion} />;
  return (
    <FixedScreen
      title={thread.title || t(isExisting ? 'title' : 'newQuestion')}
      actions={[headerAction]}
      footer={
        <>
          {failedQuestion && isOnline && (
            <Banner
              tone="error"
              title={t('composer.notSent')}
              message={getErrorMessage(thread.sendError)}
              action={{ label: t('common:actions.tryAgain'), onPress: () => askQuestion(failedQuestion.text) }}
            />
          )}
          <QuestionComposer
            draftId={thread.draftId}
            onSubmit={askQuestion}
            isFollowUp={!isNew}
            isSending={thread.isSending}
          />
        </>
      }
    >
      {isEmpty ? (
        <ScrollView contentContainerClassName="px-4 py-3" keyboardShouldPersistTaps="handled">
          {isExisting ? (
            <QueryState
              query={messagesQuery}
              errorMessage={t('conversations.threadLoadFailed')}
              skeleton={<ThreadSkeleton />}
            >
              {() => intro}
            </QueryState>
          ) : (
            intro
          )}
        </ScrollView>
      ) : (
        <ExchangeList exchanges={exchanges} onAsk={askQuestion} onStartReached={loadOlderMessages} />
      )}
    </FixedScreen>
  );
}

export function ThreadScreen({ route: { params } }: ScreenProps<'Thread'>): ReactElement {
  const [newConversationId] = useState(() => uuid.v4());
  // A link always names a conversation, so another app cannot ask a question in the user's name.
  return params?.conversationId ? (
    <Thread key={params.conversationId} conversationId={params.conversationId} isExisting />
  ) : (
    <Thread conversationId={newConversationId} isExisting={false} initialQuestion={params?.question} />
  );
}
