import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { MutationSheet } from '@/components/global/MutationSheet';
import { useDeleteConversationMutation } from '@/hooks/ask/conversations';
import type { Conversation } from '@/services/api/generated';

interface DeleteConversationSheetProps {
  conversation: Conversation;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteConversationSheet({ conversation, ...sheetProps }: DeleteConversationSheetProps): ReactElement {
  const { t } = useTranslation(['ask', 'common']);
  const deletion = useDeleteConversationMutation();
  return (
    <MutationSheet
      {...sheetProps}
      title={t('conversations.deleteTitle')}
      message={t('conversations.deleteMessage', { title: conversation.title })}
      confirmLabel={t('common:actions.delete')}
      mutation={deletion}
      variables={{ path: { conversation_id: conversation.id } }}
    />
  );
}
