import type { ReactElement } from 'react';

import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { COMPACT_FONT_SCALE_LIMIT, FONT_SCALE_LIMIT } from '@/constants/layout';

const VARIANT_CLASSES = {
  // No line height: with one, iOS can shrink `adjustsFontSizeToFit` text that already fits.
  total: 'font-bold text-[38px] tracking-[-1px] text-primary',
  title: 'font-bold text-[28px] leading-[34px] tracking-[-0.7px] text-primary',
  heading: 'font-bold text-[22px] leading-[28px] tracking-[-0.4px] text-primary',
  cardTitle: 'font-semibold text-[18px] leading-[24px] tracking-[-0.2px] text-primary',
  figure: 'font-semibold text-[17px] leading-[22px] text-primary',
  label: 'font-semibold text-[15px] leading-[20px] text-primary',
  body: 'font-normal text-[15px] leading-[22px] text-primary',
  secondary: 'font-normal text-[13px] leading-[18px] text-secondary',
  caption: 'font-normal text-[12px] leading-[16px] text-secondary',
  overline: 'font-medium text-[12px] leading-[16px] uppercase tracking-[0.4px] text-secondary',
  /** Inherits from the enclosing Text. */
  span: '',
};

const TONE_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  accent: 'text-accent',
  gain: 'text-gain',
  loss: 'text-loss',
  warning: 'text-warning',
  onButton: 'text-on-button',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextTone = keyof typeof TONE_CLASSES;

// Large variants scale less, and still stay above the size of `cardTitle`.
const FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  total: COMPACT_FONT_SCALE_LIMIT,
  title: 1.4,
  heading: 1.7,
};
const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Gives digits equal widths, for figures in a column. */
  tabular?: boolean;
}

export function Text({ variant = 'body', tone, tabular, className, style, ...textProps }: TextProps): ReactElement {
  const fontScaleLimit = FONT_SCALE_LIMITS[variant] ?? FONT_SCALE_LIMIT;
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'span' ? undefined : fontScaleLimit}
      className={twMerge(VARIANT_CLASSES[variant], tone && TONE_CLASSES[tone], className)}
      style={tabular ? [TABULAR_STYLE, style] : style}
      {...textProps}
    />
  );
}
