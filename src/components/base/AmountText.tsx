import type { ReactElement } from 'react';

import { type Numeric, formatCurrency, getDecimalSeparator } from '@/formatting/numbers';

import { Text } from './Text';

interface AmountTextProps {
  value: Numeric;
  currency: string;
  className?: string;
}

/** A screen's main amount, with its fraction in smaller type. */
export function AmountText({ value, currency, className }: AmountTextProps): ReactElement {
  const text = formatCurrency(value, currency);
  const fractionIndex = text.search(new RegExp(`\\${getDecimalSeparator()}\\d`));
  const splitIndex = fractionIndex === -1 ? text.length : fractionIndex;
  return (
    <Text variant="total" numberOfLines={1} adjustsFontSizeToFit className={className}>
      {text.slice(0, splitIndex)}
      <Text variant="span" tone="secondary" className="font-semibold text-[24px] tracking-[-0.5px]">
        {text.slice(splitIndex)}
      </Text>
    </Text>
  );
}
