import { Fragment, type ReactElement, useState } from 'react';

import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Divider } from '@/components/base/Divider';
import { IconButton } from '@/components/base/IconButton';
import { Text } from '@/components/base/Text';
import { Banner } from '@/components/global/Banner';
import { useToast } from '@/components/global/Toast';
import { isUnfinished } from '@/hooks/ask/messageCache';
import { useRetryAnswerMutation } from '@/hooks/ask/messages';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { getErrorMessage } from '@/services/api/errors';
import type { Message } from '@/services/api/generated';

import { ActionButtons } from './ActionButtons';
import { AnswerCardView } from './AnswerCardView';
import { AnswerText } from './AnswerText';
import { FollowUps } from './FollowUps';
import { OptionCard } from './OptionCard';
import { ReasoningAndSources } from './ReasoningAndSources';

function ProgressLine(): ReactElement {
  const { t } = useTranslation('ask');
  const colors = useColors();
  return (
    <View accessible aria-busy className="flex-row items-center gap-2 px-1 py-1">
      <ActivityIndicator color={colors.accent} />
      <Text tone="secondary">{t('answer.working')}</Text>
    </View>
  );
}

function FailureBanner({ answer }: { answer: Message }): ReactElement {
  const { t } = useTranslation(['ask', 'common']);
  const { mutate, error, isPending } = useRetryAnswerMutation();
  if (isPending) return <ProgressLine />;
  const path = { conversation_id: answer.conversation_id, message_id: answer.id };
  return (
    <Banner
      tone="error"
      title={t(`answer.failed.${answer.error_code ?? 'assistant_error'}`)}
      message={error ? getErrorMessage(error) : t('answer.questionSaved')}
      action={{ label: t('common:actions.tryAgain'), onPress: () => mutate({ path }) }}
    />
  );
}

function DisclaimerRow({ answer }: { answer: Message }): ReactElement {
  const { t } = useTranslation('ask');
  const showToast = useToast();
  const copyAnswer = async (): Promise<void> => {
    await setStringAsync(answer.text);
    showToast({ message: t('answer.copied') });
  };
  return (
    <View className="-my-2 -mr-2 flex-row items-center pl-1">
      <Text variant="caption" className="flex-1 text-[11px]">
        {answer.disclaimer}
      </Text>
      <IconButton icon="content-copy" iconSize={18} label={t('answer.copy')} onPress={() => void copyAnswer()} />
    </View>
  );
}

interface AnswerProps {
  /** Undefined for a recap. */
  question?: Message;
  /** Undefined while the question is being sent. */
  answer?: Message;
  /** Set for the latest answer only, which offers its follow-up questions. */
  onAsk?: (question: string) => void;
}

export function Answer({ question, answer, onAsk }: AnswerProps): ReactElement {
  // True from the moment the user waits for this answer, which a retry can also start.
  const [isLive, setIsLive] = useState(false);
  if (!isLive && (!answer || isUnfinished(answer))) setIsLive(true);
  useAnnouncement(isLive && answer?.status === 'complete' ? answer.text : undefined);

  if (!answer) return <ProgressLine />;
  if (answer.status === 'failed') return <FailureBanner answer={answer} />;

  const hasText = answer.sections.some(({ sentences }) => sentences.length > 0);
  const isComplete = answer.status === 'complete';
  // The text of a clarification points at its choices, so they come directly after it.
  const isClarification = answer.intent === 'clarification';
  const followUps = isComplete && onAsk && <FollowUps questions={answer.follow_ups} onAsk={onAsk} />;
  const askAgain = isComplete && question && onAsk ? () => onAsk(question.text) : undefined;
  return (
    <View className="gap-3">
      {isUnfinished(answer) && !hasText && <ProgressLine />}
      {answer.sections.map(({ sentences, card, options, actions }, index) => (
        <Fragment key={index}>
          {index > 0 && sentences.length > 0 && <Divider />}
          <AnswerText sentences={sentences} isLive={isLive} />
          {card && <AnswerCardView card={card} />}
          {options.map((option) => (
            <OptionCard key={option.action} option={option} />
          ))}
          {actions.length > 0 && <ActionButtons actions={actions} onAskAgain={askAgain} />}
        </Fragment>
      ))}
      {isClarification && followUps}
      <ReasoningAndSources answer={answer} />
      {!isClarification && followUps}
      {isComplete && <DisclaimerRow answer={answer} />}
    </View>
  );
}
