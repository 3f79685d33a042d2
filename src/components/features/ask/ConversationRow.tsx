import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/base/ListRow';
import { SwipeRow } from '@/components/base/SwipeRow';
import { Text } from '@/components/base/Text';
import { countDaysUntil, formatRelativeDay, formatTime } from '@/formatting/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Conversation } from '@/services/api/generated';

interface ConversationRowProps {
  conversation: Conversation;
  onDelete: () => void;
}

export function ConversationRow({ conversation, onDelete }: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, title, preview } = conversation;
  const activeAt = conversation.last_message_at ?? conversation.created_at;
  const formatActivityTime = countDaysUntil(activeAt) === 0 ? formatTime : formatRelativeDay;
  return (
    <SwipeRow actions={[{ label: t('actions.delete'), icon: 'delete', isDestructive: true, onPress: onDelete }]}>
      <ListRow
        title={title}
        subtitle={
          <Text variant="secondary" numberOfLines={2}>
            {preview}
          </Text>
        }
        trailing={
          <Text variant="caption" className="self-start pt-0.5">
            {formatActivityTime(activeAt)}
          </Text>
        }
        onPress={() => navigation.navigate('Thread', { conversationId: id })}
      />
    </SwipeRow>
  );
}
