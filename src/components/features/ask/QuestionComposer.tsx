import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Composer } from '@/components/base/Composer';
import { Banner } from '@/components/global/Banner';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { formatNumber } from '@/formatting/numbers';
import { useDraft } from '@/hooks/ask/drafts';
import { useIsOnline } from '@/hooks/useIsOnline';

const MAX_QUESTION_LENGTH = 2000;

interface QuestionComposerProps {
  draftId: string;
  onSubmit: (text: string) => void;
  isFollowUp?: boolean;
  isSending?: boolean;
}

export function QuestionComposer({ draftId, onSubmit, isFollowUp, isSending }: QuestionComposerProps): ReactElement {
  const { t } = useTranslation('ask');
  const isOnline = useIsOnline();
  const [draft, setDraft] = useDraft(draftId);
  // The server counts code points. The field has no maxLength, which would truncate pasted text silently.
  const length = [...draft.trim()].length;
  const isTooLong = length > MAX_QUESTION_LENGTH;
  const submitQuestion = (text: string): void => {
    if (!isTooLong) onSubmit(text);
  };

  return (
    <View className="gap-2">
      <OfflineBanner message={t('offline')} />
      {isTooLong && (
        <Banner
          tone="error"
          message={t('composer.tooLong', {
            length: formatNumber(length, 0),
            limit: formatNumber(MAX_QUESTION_LENGTH, 0),
          })}
        />
      )}
      <Composer
        label={t('composer.label')}
        placeholder={t(isFollowUp ? 'composer.followUpPlaceholder' : 'composer.placeholder')}
        disabled={!isOnline}
        isSending={isSending}
        value={draft}
        onChangeText={setDraft}
        onSubmit={submitQuestion}
      />
    </View>
  );
}
