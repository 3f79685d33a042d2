import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { Chip } from '@/components/base/Chip';
import { useSelectedAccount } from '@/hooks/portfolio/portfolio';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface QuestionProps {
  question: string;
  /** The selected account. The question then names it, so that the answer has the screen's figures. */
  accountId?: string;
}

function useAskProps({ question, accountId }: QuestionProps) {
  const { t } = useTranslation('portfolio');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const account = useSelectedAccount(accountId);
  const fullQuestion = account
    ? t('questions.inAccount', { name: account.name.replace(/ account$/i, ''), question })
    : question;
  const onPress = () => navigation.push('Thread', { question: fullQuestion });
  return { icon: 'creation', disabled: !isOnline, onPress } as const;
}

/** Opens a new conversation with `question`, from a card's header. */
export function AskChip({ question, accountId, label }: QuestionProps & { label?: string }): ReactElement {
  const { t } = useTranslation('portfolio');
  return (
    <Chip
      label={label ?? t('ask.short')}
      accessibilityLabel={t('ask.label', { question })}
      {...useAskProps({ question, accountId })}
    />
  );
}

/** Opens a new conversation with `question`, as a screen's main action. */
export function AskButton(props: QuestionProps & { label: string; className?: string }): ReactElement {
  const { question, accountId, ...buttonProps } = props;
  return <Button {...buttonProps} {...useAskProps({ question, accountId })} />;
}
