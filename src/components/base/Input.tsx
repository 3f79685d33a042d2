import type { ReactElement, Ref } from 'react';

import { TextInput, type TextInputProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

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
      cursorColor={colors.accent}
      className={twMerge('flex-1 py-3 font-normal text-[16px] text-primary', className)}
      {...inputProps}
    />
  );
}
