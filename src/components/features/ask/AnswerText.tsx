import { Fragment, type ReactElement, useEffect, useState } from 'react';

import { useReducedMotion } from 'react-native-reanimated';

import { Text } from '@/components/base/Text';
import type { AnswerSection } from '@/services/api/generated';

import { NumberBadge } from './NumberBadge';

const REVEAL_INTERVAL_MS = 30;
const CHARACTERS_PER_INTERVAL = 18;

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

/** One paragraph. Text not yet revealed is transparent, so that the cards below it do not move. */
export function AnswerText({ sentences, isLive }: AnswerTextProps): ReactElement | null {
  const revealedLength = useRevealedLength(sumLengths(sentences), isLive);
  if (sentences.length === 0) return null;

  return (
    <Text className="px-1 text-[16px] leading-[24px]">
      {sentences.map(({ text, source_numbers }, index) => {
        const visibleLength = Math.max(revealedLength - sumLengths(sentences.slice(0, index)), 0);
        const isRevealed = visibleLength >= text.length;
        return (
          <Fragment key={index}>
            {index > 0 && ' '}
            <Text variant="span" className={index === 0 ? 'font-semibold' : undefined}>
              {text.slice(0, visibleLength)}
              {!isRevealed && (
                <Text variant="span" className="text-transparent">
                  {text.slice(visibleLength)}
                </Text>
              )}
            </Text>
            {source_numbers.map((number) => (
              <NumberBadge key={number} number={number} className={`ml-0.5 h-4 w-4 ${isRevealed ? '' : 'opacity-0'}`} />
            ))}
          </Fragment>
        );
      })}
    </Text>
  );
}
