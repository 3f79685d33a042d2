import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Composer } from '@/components/base/Composer';
import { Banner } from '@/components/global/Banner';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { formatNumber } from '@/formatting/numbers';
import { useIsOnline } from '@/hooks/useIsOnline';

const MAX_QUESTION_LENGTH = 2000;

interface QuestionComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: (text: string) => void;
  isFollowUp?: boolean;
  isSending?: boolean;
}

export function QuestionComposer({ onSubmit, isFollowUp, ...composerProps }: QuestionComposerProps): ReactElement {
  const { t } = useTranslation('ask');
  const isOnline = useIsOnline();
  // The server counts code points. The field has no maxLength, which would cut pasted text without a word.
  const length = [...composerProps.value.trim()].length;
  const isTooLong = length > MAX_QUESTION_LENGTH;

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
        multiline
        label={t('composer.label')}
        placeholder={t(isFollowUp ? 'composer.followUpPlaceholder' : 'composer.placeholder')}
        disabled={!isOnline}
        onSubmit={(text) => isTooLong || onSubmit(text)}
        {...composerProps}
      />
    </View>
  );
}
