import type { ReactElement } from 'react';

import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { InlineIcon } from '@/components/base/Icon';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { useIsOnline } from '@/hooks/useIsOnline';

interface FollowUpsProps {
  questions: string[];
  onAsk: (question: string) => void;
}

export function FollowUps({ questions, onAsk }: FollowUpsProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View className="items-start gap-2">
      {questions.map((question) => (
        <Touchable
          key={question}
          aria-label={question}
          disabled={!isOnline}
          onPress={() => onAsk(question)}
          className={twMerge(
            'min-h-[44px] max-w-full flex-row items-center gap-2 rounded-[22px] bg-accent-soft py-2 pl-3 pr-4',
            !isOnline && 'opacity-40',
          )}
        >
          <InlineIcon name="arrow-right-bottom" size={16} />
          <Text tone="accent" className="shrink text-[14px] font-medium leading-[19px]">
            {question}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
