import type { ReactElement } from 'react';

import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { ChangeText } from '@/components/base/ChangeText';
import { Text } from '@/components/base/Text';
import { type Numeric, formatCurrency, toNumber } from '@/formatting/numbers';
import { useFontScale } from '@/hooks/useFontScale';

// Below this size, rounding to whole units would hide most of every amount.
export const MIN_WHOLE_AMOUNT = 100;
const CHARACTER_WIDTH = 9;

interface ContributionBarsProps {
  items: readonly { label: string; amount: Numeric }[];
  currency: string;
}

/** Estimates the width of the longest text. One width for every row keeps the zero line straight. */
function estimateColumnWidth(texts: string[], fontScale: number): number {
  const characterCount = Math.max(...texts.map(({ length }) => length)) + 1;
  return characterCount * CHARACTER_WIDTH * fontScale;
}

/** Gains to the right and losses to the left of a shared zero line. */
export function ContributionBars({ items, currency }: ContributionBarsProps): ReactElement {
  const fontScale = useFontScale();
  const amounts = items.map(({ amount }) => toNumber(amount) ?? 0);
  const minimum = Math.min(0, ...amounts);
  const maximum = Math.max(0, ...amounts);
  const range = maximum - minimum || 1;
  const toPercentage = (amount: number): `${number}%` => `${(amount / range) * 100}%`;

  const whole = Math.max(-minimum, maximum) >= MIN_WHOLE_AMOUNT;
  const labels = items.map(({ label }) => label);
  const amountTexts = amounts.map((amount) => formatCurrency(amount, currency, { signed: true, whole }));
  const labelWidth = estimateColumnWidth(labels, fontScale);
  const amountWidth = estimateColumnWidth(amountTexts, fontScale);

  return (
    <View>
      {items.map(({ label, amount }, index) => {
        const value = amounts[index] ?? 0;
        return (
          <View key={label} accessible className="min-h-[27px] flex-row items-center gap-2">
            <Text
              variant="secondary"
              tone="primary"
              numberOfLines={1}
              className="max-w-[40%] font-semibold"
              style={{ width: labelWidth }}
            >
              {label}
            </Text>
            <View className="flex-1 justify-center self-stretch">
              <View className="absolute inset-y-0 w-px bg-border" style={{ left: toPercentage(-minimum) }} />
              <View
                className={twMerge('h-2.5 rounded-[3px]', value < 0 ? 'bg-loss' : 'bg-gain')}
                style={{
                  left: toPercentage(Math.min(value, 0) - minimum),
                  width: toPercentage(Math.abs(value)),
                  minWidth: value === 0 ? 0 : 2,
                }}
              />
            </View>
            <ChangeText
              amount={amount}
              currency={currency}
              whole={whole}
              variant="secondary"
              className="text-right font-semibold"
              style={{ width: amountWidth }}
            />
          </View>
        );
      })}
    </View>
  );
}
