import type { ReactElement } from 'react';

import { type Numeric, formatCurrency, formatPercent, getDirection, toNumber } from '@/formatting/numbers';

import { Text, type TextProps } from './Text';

const ARROWS = { gain: '▲', loss: '▼' };

interface ChangeTextProps extends Omit<TextProps, 'children' | 'tone'> {
  amount?: Numeric;
  /** When set, the amount is shown, followed by the percentage if that is known. */
  currency?: string;
  percent?: Numeric;
  digits?: number;
  whole?: boolean;
  /** Shows the direction as an arrow instead of a sign. */
  hasArrow?: boolean;
  suffix?: string;
}

/** A gain or loss, told by a sign or arrow as well as by its color. */
export function ChangeText({
  amount,
  currency,
  percent,
  digits = 2,
  whole,
  hasArrow,
  suffix,
  variant = 'label',
  ...textProps
}: ChangeTextProps): ReactElement {
  const signedText = currency
    ? formatCurrency(amount, currency, { signed: true, whole })
    : formatPercent(percent, { signed: true, digits });
  const direction = getDirection(signedText);
  const fraction = toNumber(percent);
  const percentText = currency && fraction !== null ? ` (${formatPercent(Math.abs(fraction), { digits })})` : '';
  const changeText = hasArrow && direction ? `${ARROWS[direction]} ${signedText.slice(1)}` : signedText;

  return (
    <Text
      variant={variant}
      tone={direction ?? 'secondary'}
      tabular={!hasArrow}
      aria-label={hasArrow ? `${signedText}${percentText} ${suffix ?? ''}`.trim() : undefined}
      {...textProps}
    >
      {changeText + percentText}
      {suffix ? (
        <Text variant="span" tone="secondary" className="font-normal">
          {` ${suffix}`}
        </Text>
      ) : null}
    </Text>
  );
}
