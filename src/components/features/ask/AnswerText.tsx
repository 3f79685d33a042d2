import { Fragment, type ReactElement, useEffect, useState } from 'react';

import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { twMerge } from 'tailwind-merge';

import { Text } from '@/components/base/Text';
import type { AnswerSection } from '@/services/api/generated';

import { NumberBadge } from './NumberBadge';

const REVEAL_INTERVAL_MS = 30;
const CHARACTERS_PER_INTERVAL = 18;
const SENTENCES_PER_PARAGRAPH = 2;

interface AnswerTextProps {
  sentences: AnswerSection['sentences'];
  /** Reveals the text progressively, for an answer that arrives while the user watches. */
  isLive: boolean;
}

function useRevealedLength(totalLength: number, isLive: boolean): number {
  const isMotionReduced = useReducedMotion();
  const [revealedLength, setRevealedLength] = useState(isLive && !isMotionReduced ? 0 : Infinity);
  useEffect(() => {
    if (revealedLength >= totalLength) return undefined;
    const timer = setTimeout(() => setRevealedLength(revealedLength + CHARACTERS_PER_INTERVAL), REVEAL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [revealedLength, totalLength]);
  return revealedLength;
}

function sumLengths(sentences: AnswerSection['sentences']): number {
  return sentences.reduce((length, { text }) => length + text.length, 0);
}

/** Text beyond `revealedLength` is transparent, so that the cards below it do not move. */
function Sentences({
  sentences,
  revealedLength,
}: Pick<AnswerTextProps, 'sentences'> & { revealedLength: number }): ReactElement[] {
  return sentences.map(({ text, source_numbers }, index) => {
    const visibleLength = Math.max(revealedLength - sumLengths(sentences.slice(0, index)), 0);
    const isRevealed = visibleLength >= text.length;
    return (
      <Fragment key={index}>
        {index > 0 && ' '}
        <Text variant="span">{text.slice(0, visibleLength)}</Text>
        {!isRevealed && (
          <Text variant="span" className="text-transparent">
            {text.slice(visibleLength)}
          </Text>
        )}
        {source_numbers.map((number) => (
          <NumberBadge key={number} number={number} className={twMerge('ml-0.5 h-4 w-4', !isRevealed && 'opacity-0')} />
        ))}
      </Fragment>
    );
  });
}

/** The first sentence, which answers the question, stands above the rest, which are set in short paragraphs. */
export function AnswerText({ sentences, isLive }: AnswerTextProps): ReactElement | null {
  const revealedLength = useRevealedLength(sumLengths(sentences), isLive);
  if (sentences.length === 0) return null;

  const paragraphStarts = [0];
  for (let index = 1; index < sentences.length; index += SENTENCES_PER_PARAGRAPH) paragraphStarts.push(index);
  return (
    <View className="gap-2 px-1">
      {paragraphStarts.map((start, index) => (
        <Text key={start} className={index === 0 ? 'text-[16px] font-semibold leading-[23px]' : undefined}>
          <Sentences
            sentences={sentences.slice(start, paragraphStarts[index + 1])}
            revealedLength={revealedLength - sumLengths(sentences.slice(0, start))}
          />
        </Text>
      ))}
    </View>
  );
}
