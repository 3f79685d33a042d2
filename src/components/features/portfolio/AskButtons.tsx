import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { Chip } from '@/components/base/Chip';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/useAppNavigation';

function useAskProps(question: string) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  return { icon: 'creation', disabled: !isOnline, onPress: () => navigation.push('Thread', { question }) } as const;
}

/** Opens a new conversation with `question`, from a card's header. */
export function AskChip({ question, label }: { question: string; label?: string }): ReactElement {
  const { t } = useTranslation('portfolio');
  return (
    <Chip
      label={label ?? t('ask.short')}
      accessibilityLabel={t('ask.label', { question })}
      {...useAskProps(question)}
    />
  );
}

/** Opens a new conversation with `question`, as a screen's main action. */
export function AskButton(props: { question: string; label: string; className?: string }): ReactElement {
  const { question, ...buttonProps } = props;
  return <Button {...buttonProps} {...useAskProps(question)} />;
}
