import { type ReactElement, memo, useEffect, useRef, useState } from 'react';

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/base/Text';
import type { Exchange } from '@/hooks/ask/thread';

import { Answer } from './Answer';

interface ExchangeViewProps extends Omit<Exchange, 'key'> {
  onAsk?: (question: string) => void;
}

const ExchangeView = memo(function ExchangeView({ question, answer, onAsk }: ExchangeViewProps): ReactElement {
  const { t } = useTranslation('ask');
  return (
    <View className="gap-3 px-4 py-3">
      {question && (
        <View className="max-w-[86%] self-end rounded-[20px] rounded-br-md bg-button px-4 py-2.5">
          <Text
            tone="onButton"
            selectable
            role="heading"
            aria-label={t('answer.question', { question: question.text })}
          >
            {question.text}
          </Text>
        </View>
      )}
      <Answer question={question} answer={answer} onAsk={onAsk} />
    </View>
  );
});

interface ExchangeListProps {
  exchanges: Exchange[];
  onAsk: (question: string) => void;
  onStartReached: () => void;
}

/** Follows the latest answer as it grows, until its question reaches the top or the user scrolls. */
export function ExchangeList({ exchanges, onAsk, onStartReached }: ExchangeListProps): ReactElement {
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const lastIndex = exchanges.length - 1;
  const [initialIndex] = useState(lastIndex);
  const lastKey = exchanges[lastIndex]?.key;
  const lastRevision = exchanges[lastIndex]?.answer?.revision;
  const userScrolledKey = useRef<string>(undefined);

  useEffect(() => {
    // Not animated: revisions arrive milliseconds apart, and overlapping animations can cancel each other.
    if (userScrolledKey.current !== lastKey) void listRef.current?.scrollToIndex({ index: lastIndex });
  }, [lastIndex, lastKey, lastRevision]);

  return (
    <FlashList
      ref={listRef}
      data={exchanges}
      keyExtractor={({ key }) => key}
      // The key gives a recycled row fresh state, so that an expanded section does not carry over.
      renderItem={({ item: { key, ...messages } }) => (
        <ExchangeView key={key} {...messages} onAsk={key === lastKey ? onAsk : undefined} />
      )}
      initialScrollIndex={initialIndex}
      onStartReached={onStartReached}
      onScrollBeginDrag={() => (userScrolledKey.current = lastKey)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
