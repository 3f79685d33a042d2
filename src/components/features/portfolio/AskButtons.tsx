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

/** Returns a function that opens a new conversation with the question. */
function useAskQuestion({ question, accountId }: QuestionProps): () => void {
  const { t } = useTranslation('portfolio');
  const navigation = useAppNavigation();
  const account = useSelectedAccount(accountId);
  // The translation supplies the word "account" after the name.
  const name = account?.name.replace(/ account$/i, '');
  const fullQuestion = name === undefined ? question : t('questions.inAccount', { name, question });
  return () => navigation.push('Thread', { question: fullQuestion });
}

/** Asks `question` from a card's header. */
export function AskChip({ question, accountId, label }: QuestionProps & { label?: string }): ReactElement {
  const { t } = useTranslation('portfolio');
  const isOnline = useIsOnline();
  const askQuestion = useAskQuestion({ question, accountId });
  return (
    <Chip
      icon="creation"
      label={label ?? t('ask.short')}
      accessibilityLabel={t('ask.label', { question })}
      disabled={!isOnline}
      onPress={askQuestion}
    />
  );
}

/** Asks `question` as a screen's main action. */
export function AskButton(props: QuestionProps & { label: string; className?: string }): ReactElement {
  const { question, accountId, label, className } = props;
  const isOnline = useIsOnline();
  const askQuestion = useAskQuestion({ question, accountId });
  return <Button icon="creation" label={label} className={className} disabled={!isOnline} onPress={askQuestion} />;
}
