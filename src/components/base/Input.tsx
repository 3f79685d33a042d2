import type { ReactElement, Ref } from 'react';

import { Platform, TextInput, type TextInputProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { applyOpacity } from '@/constants/colors';
import { FONT_SCALE_LIMIT } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

// iOS draws the caret in the selection color and fades the highlight itself. Android takes the color as it is.
const SELECTION_OPACITY = Platform.OS === 'android' ? 0.3 : 1;

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare text input in the app's font and colors. The field around it draws the border and focus state. */
export function Input({ className, ...inputProps }: InputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      selectionColor={applyOpacity(colors.accent, SELECTION_OPACITY)}
      selectionHandleColor={colors.accent}
      maxFontSizeMultiplier={FONT_SCALE_LIMIT}
      className={twMerge('min-h-[44px] flex-1 px-0 py-3 font-normal text-[16px] text-primary', className)}
      {...inputProps}
    />
  );
}
