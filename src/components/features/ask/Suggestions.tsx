import type { ComponentProps, ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { IconTile } from '@/components/base/IconTile';
import { Section } from '@/components/base/Section';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { QueryState } from '@/components/global/QueryState';
import { formatAsOf } from '@/formatting/dates';
import { useSuggestionsQuery } from '@/hooks/ask/suggestions';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Message } from '@/services/api/generated';

type Tile = ComponentProps<typeof IconTile>;

const SUGGESTION_COUNT = 5;
const DEFAULT_TILE: Tile = { icon: 'creation', tint: 'indigo' };
const TILE_BY_INTENT: Partial<Record<NonNullable<Message['intent']>, Tile>> = {
  performance: { icon: 'chart-line-variant', tint: 'indigo' },
  daily_movers: { icon: 'lightning-bolt', tint: 'amber' },
  concentration: { icon: 'chart-pie', tint: 'pink' },
  holding_options: { icon: 'directions-fork', tint: 'pink' },
  weekly_changes: { icon: 'calendar-week', tint: 'teal' },
  create_alert: { icon: 'bell', tint: 'indigo' },
  ticker_research: { icon: 'domain', tint: 'teal' },
  analyst_view: { icon: 'target', tint: 'pink' },
  earnings: { icon: 'calendar', tint: 'amber' },
  definition: { icon: 'book-open-variant', tint: 'amber' },
};

interface SuggestionsProps {
  title?: string;
  onAsk: (question: string) => void;
}

export function Suggestions({ title, onAsk }: SuggestionsProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <QueryState query={useSuggestionsQuery()} skeleton={<SkeletonRows count={SUGGESTION_COUNT} />}>
      {({ suggestions }) => (
        <Section title={title}>
          {suggestions.map(({ intent, text }) => (
            <Touchable
              key={text}
              aria-label={text}
              disabled={!isOnline}
              onPress={() => onAsk(text)}
              className="flex-row items-center gap-3 py-2.5"
            >
              <IconTile {...(TILE_BY_INTENT[intent] ?? DEFAULT_TILE)} />
              <Text tone={isOnline ? 'primary' : 'secondary'} className="flex-1">
                {text}
              </Text>
              <Icon name="arrow-top-right" size={18} color="secondary" />
            </Touchable>
          ))}
        </Section>
      )}
    </QueryState>
  );
}

/** Says which data the answers will use. */
function AnswerBasis(): ReactElement {
  const { t } = useTranslation('ask');
  const { data } = useSuggestionsQuery();
  return (
    <Text tone="secondary">
      {data?.as_of && data.holding_count > 0
        ? t('intro.holdings', { count: data.holding_count, time: formatAsOf(data.as_of) })
        : t('intro.noHoldings')}
    </Text>
  );
}

export function ThreadIntro({ onAsk }: Pick<SuggestionsProps, 'onAsk'>): ReactElement {
  const { t } = useTranslation('ask');
  return (
    <View className="gap-5 pt-7">
      <View className="gap-1 px-1">
        <IconTile icon="creation" size="large" className="mb-3" />
        <Text variant="title" role="heading">
          {t('intro.title')}
        </Text>
        <AnswerBasis />
      </View>
      <Suggestions onAsk={onAsk} />
    </View>
  );
}
