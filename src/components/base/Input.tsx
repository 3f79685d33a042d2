import type { ReactElement, Ref } from 'react';

import { Platform, TextInput, type TextInputProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { FONT_SCALE_LIMIT } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare text input in the app's font and colors. The field around it draws the border and focus state. */
export function Input({ className, ...inputProps }: InputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      // Android takes the caret and selection colors from the theme, and would draw this one opaque behind the text.
      selectionColor={Platform.select({ ios: colors.accent })}
      maxFontSizeMultiplier={FONT_SCALE_LIMIT}
      className={twMerge('min-h-[44px] flex-1 px-0 py-3 font-normal text-[16px] text-primary', className)}
      {...inputProps}
    />
  );
}
