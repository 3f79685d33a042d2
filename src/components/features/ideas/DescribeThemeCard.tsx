import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Card } from '@/components/base/Card';
import { Composer } from '@/components/base/Composer';
import { FieldError } from '@/components/base/FieldError';
import { Text } from '@/components/base/Text';
import { useIsOnline } from '@/hooks/useIsOnline';

const MAX_TEXT_LENGTH = 300;

interface DescribeThemeCardProps {
  initialText?: string;
  onSubmit: (text: string) => void;
}

export function DescribeThemeCard({ initialText = '', onSubmit }: DescribeThemeCardProps): ReactElement {
  const { t } = useTranslation('ideas');
  const isOnline = useIsOnline();
  const [text, setText] = useState(initialText);
  const { length } = text.trim();
  const isTooLong = length > MAX_TEXT_LENGTH;

  function submitText(trimmedText: string): void {
    if (isTooLong) return;
    Keyboard.dismiss();
    onSubmit(trimmedText);
  }

  return (
    <Card className="gap-2.5">
      <Text variant="label">{t('describe.title')}</Text>
      <Composer
        variant="inset"
        label={t('describe.title')}
        placeholder={t('describe.placeholder')}
        sendLabel={t('describe.submit')}
        disabled={!isOnline}
        value={text}
        onChangeText={setText}
        onSubmit={submitText}
      />
      <FieldError message={isTooLong ? t('describe.tooLong', { length, limit: MAX_TEXT_LENGTH }) : undefined} />
    </Card>
  );
}
