import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/global/Banner';
import { ConfirmSheet } from '@/components/global/ConfirmSheet';
import { useDeleteConversationMutation } from '@/hooks/ask/conversations';
import { getErrorMessage } from '@/services/api/errors';
import type { Conversation } from '@/services/api/generated';

interface DeleteConversationSheetProps {
  conversation: Conversation;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteConversationSheet({ conversation, ...sheetProps }: DeleteConversationSheetProps): ReactElement {
  const { t } = useTranslation(['ask', 'common']);
  const { mutate, error, isPending } = useDeleteConversationMutation();
  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      isLoading={isPending}
      title={t('conversations.deleteTitle')}
      message={t('conversations.deleteMessage', { title: conversation.title })}
      confirmLabel={t('common:actions.delete')}
      onConfirm={() => mutate({ path: { conversation_id: conversation.id } }, { onSuccess: sheetProps.onClose })}
    >
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
    </ConfirmSheet>
  );
}
