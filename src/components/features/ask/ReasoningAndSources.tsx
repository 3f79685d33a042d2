import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineIcon } from '@/components/base/Icon';
import { Section } from '@/components/base/Section';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { formatDate } from '@/formatting/dates';
import type { AnswerSource, Message, ReasoningStep } from '@/services/api/generated';
import { createWebPageOpener } from '@/services/device/webPages';

import { NumberBadge } from './NumberBadge';

function Reasoning({ steps }: { steps: ReasoningStep[] }): ReactElement {
  const { t } = useTranslation('ask');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-[48px] flex-row items-center gap-2.5"
      >
        <InlineIcon name="head-cog" size={22} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2.5 py-2">
          <Text variant="label">{t('answer.reasoning')}</Text>
          <Text variant="secondary">{t('answer.stepCount', { count: steps.length })}</Text>
        </View>
        <InlineIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="secondary" />
      </Touchable>
      {isExpanded &&
        steps.map(({ title, detail }, index) => (
          <View key={index} accessible className="flex-row gap-2.5 pb-3.5">
            <NumberBadge number={index + 1} />
            <View className="flex-1 gap-0.5 pt-0.5">
              <Text variant="secondary" tone="primary" className="font-semibold">
                {title}
              </Text>
              <Text variant="secondary">{detail}</Text>
            </View>
          </View>
        ))}
    </View>
  );
}

function SourceRow({ source, number }: { source: AnswerSource; number: number }): ReactElement {
  const { t } = useTranslation('ask');
  const { title, publisher, date, url } = source;
  const openPage = createWebPageOpener(url);
  return (
    <Touchable
      role={openPage ? 'link' : 'none'}
      aria-label={t('answer.source', { number, title, publisher, date: formatDate(date) })}
      disabled={!openPage}
      onPress={openPage}
      className="min-h-[44px] flex-row items-center gap-2.5 py-2.5"
    >
      <NumberBadge number={number} />
      <View className="flex-1 gap-0.5">
        <Text variant="secondary" tone="primary">
          {title}
        </Text>
        <Text variant="caption">{`${publisher} · ${formatDate(date)}`}</Text>
      </View>
      {openPage ? <InlineIcon name="open-in-new" size={16} color="secondary" /> : null}
    </Touchable>
  );
}

export function ReasoningAndSources({ answer: { steps, sources } }: { answer: Message }): ReactElement | null {
  if (steps.length === 0 && sources.length === 0) return null;
  return (
    <Section>
      {steps.length > 0 && <Reasoning steps={steps} />}
      {sources.map((source, index) => (
        <SourceRow key={index} source={source} number={index + 1} />
      ))}
    </Section>
  );
}
